import { i18n } from '../../../i18n/i18n';
import { tones } from '../../../theme';
import type { Tone } from '../../../theme';
import { html } from './html';
import type { Content, Markup } from './html';

export interface Fact {
  label: string;
  value: Content;
}

export interface Column<Row> {
  title: string;
  /** Columns without a width share what the others leave. */
  widthPercent?: number;
  renderCell(row: Row): Content;
}

/** An unbroken section moves to the next page whole, so it must be shorter than a page. */
export function renderSection(
  title: string,
  content: Content,
  { isUnbroken = false } = {},
): Markup {
  return html`<section class="${isUnbroken && 'unbroken'}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderStatistics(facts: Fact[]): Markup {
  const items = facts.map(
    ({ label, value }) => html`<div><b>${value}</b><small>${label}</small></div>`,
  );
  return html`<div class="statistics">${items}</div>`;
}

/** Omits the facts that have no value. */
export function renderFacts(facts: Fact[]): Markup {
  const items = facts
    .filter(({ value }) => value)
    .map(
      ({ label, value }) =>
        html`<dl>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </dl>`,
    );
  return html`<div class="facts">${items}</div>`;
}

export function renderNotice(tone: Tone, title: string, lines: string[]): Markup {
  const { foreground, background } = tones[tone];
  return html`<div class="notice" style="color: ${foreground}; background: ${background}">
    <b>${title}</b>${lines.map(line => html`<p>${line}</p>`)}
  </div>`;
}

/** Keeps the line breaks that the user typed. */
export function renderUserText(text: string | null): Content {
  return text && html`<p class="text">${text}</p>`;
}

export function renderCaption(text: string | null | undefined | false): Content {
  return text && html`<small>${text}</small>`;
}

export function renderSwatch(color: string): Markup {
  return html`<i class="swatch" style="background: ${color}"></i>`;
}

/** `endsWithAmount` aligns the last column to the right. */
export function renderTable<Row>(
  rows: readonly Row[],
  columns: Column<Row>[],
  { endsWithAmount = false } = {},
): Content {
  if (rows.length === 0) return renderCaption(i18n.t('reports.document.noRecords'));
  const headers = columns.map(
    ({ title, widthPercent }) =>
      html`<th style="${widthPercent && `width: ${widthPercent}%`}">${title}</th>`,
  );
  const renderRow = (row: Row): Markup =>
    html`<tr>
      ${columns.map(column => html`<td>${column.renderCell(row)}</td>`)}
    </tr>`;
  return html`<table class="${endsWithAmount && 'totals'}">
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
