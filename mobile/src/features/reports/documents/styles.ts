import { colors, tones } from '../../../theme';
import { html } from './html';

/** iOS adds the page margin itself and ignores `@page`, so the body must have no padding. */
export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 12.7mm;
  }
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 9px sans-serif;
      color: ${colors.textSecondary};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      12px/1.45 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-ligatures: none;
    color: ${colors.text};
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: center;
    margin-bottom: 5px;
    padding-bottom: 8px;
    border-bottom: 2px solid ${colors.accent};
  }
  header b {
    flex: 1;
    margin-left: 4px;
    font-size: 17px;
    color: ${colors.accent};
  }
  h1 {
    font-size: 26px;
    line-height: 1.2;
    letter-spacing: -0.4px;
  }
  h2 {
    font-size: 15px;
  }
  section > h3 {
    margin-top: 12px;
    font-size: 11px;
    color: ${colors.textSecondary};
  }
  h1,
  h2,
  h3 {
    page-break-after: avoid;
  }
  small {
    display: block;
    font-size: 10px;
    font-weight: normal;
    color: ${colors.textSecondary};
  }
  section {
    margin-top: 22px;
  }
  main > div,
  section > * + * {
    margin-top: 8px;
  }
  tr,
  figure,
  .notice,
  .statistics,
  .unbroken {
    page-break-inside: avoid;
  }
  .title {
    margin: 20px 0 14px;
  }
  .title b {
    font-size: 13px;
    color: ${colors.accent};
  }
  .title p {
    margin-top: 2px;
    color: ${colors.textSecondary};
  }
  .statistics {
    display: flex;
    padding: 12px 0;
    border-radius: 8px;
    background: ${colors.accentTint};
  }
  .statistics div {
    flex: 1;
    padding: 0 14px;
  }
  .statistics b {
    font-size: 18px;
    color: ${colors.navy};
  }
  .facts,
  .photos {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }
  .facts dl {
    display: flex;
    width: 48.5%;
    padding: 4px 0;
    border-bottom: 1px solid ${colors.border};
    page-break-inside: avoid;
  }
  dt {
    width: 40%;
    padding-right: 8px;
    color: ${colors.textSecondary};
  }
  dd {
    width: 60%;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
    font-size: 11px;
  }
  th,
  td {
    padding: 5px 8px;
    text-align: left;
    vertical-align: top;
    border-bottom: 1px solid ${colors.border};
  }
  th {
    font-size: 10px;
    color: ${tones.neutral.foreground};
    background: ${tones.neutral.background};
  }
  .totals th:last-child,
  .totals td:last-child {
    text-align: right;
  }
  .notice {
    padding: 8px 12px;
    border-radius: 6px;
  }
  .notice p {
    color: ${colors.text};
  }
  .text {
    white-space: pre-wrap;
  }
  .swatch {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 5px;
    border-radius: 2px;
  }
  .map svg {
    display: block;
    width: 100%;
    margin-bottom: 6px;
    border: 1px solid ${colors.borderStrong};
  }
  .legend {
    display: inline-block;
    margin-right: 12px;
    font-size: 10px;
  }
  .photos figure {
    width: 49%;
    margin-bottom: 8px;
  }
  .photos img {
    display: block;
    width: 100%;
    height: 250px;
    object-fit: contain;
    background: ${colors.page};
  }
</style>`;
