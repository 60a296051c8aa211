import { FlashList } from '@shopify/flash-list';
import { computeAreaM2, getSiteTimeZone } from '@vencejo/core';
import type { Flight, FlightArea, ImportedArea } from '@vencejo/core';
import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DividedList, Divider, ListRow, Sheet } from '../../../components/ui';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeAreaError } from '../model/describeAreaError';
import { AreaThumbnail } from './AreaThumbnail';

/** A longer list is virtualised, which needs a full-height sheet. */
const MAX_SHORT_LIST_LENGTH = 8;

interface AreaListProps<Item> {
  items: readonly Item[];
  onSelect(item: Item): void;
  onClose(): void;
}

interface ListSheetProps<Item> extends Omit<AreaListProps<Item>, 'onSelect'> {
  title: string;
  renderRow(item: Item, index: number): ReactElement;
}

function ListSheet<Item>({ title, items, renderRow, onClose }: ListSheetProps<Item>): ReactNode {
  if (items.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <DividedList>
          {items.map((item, index) => (
            <Fragment key={index}>{renderRow(item, index)}</Fragment>
          ))}
        </DividedList>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} scrollable={false} onClose={onClose}>
      <FlashList
        data={items}
        renderItem={({ item, index }) => renderRow(item, index)}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

function describeSize(area: FlightArea, formatter: Formatter): string {
  const shapeText =
    area.type === 'Point'
      ? i18n.t('planner.radius.value', { radius: formatter.formatDistance(area.radiusM) })
      : i18n.t('planner.cornerCount', { count: (area.coordinates[0]?.length ?? 1) - 1 });
  return `${formatter.formatArea(computeAreaM2(area))} · ${shapeText}`;
}

export function ImportedAreasSheet({ onSelect, ...list }: AreaListProps<ImportedArea>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeArea({ area, error, hasFilledHoles }: ImportedArea): string {
    if (error) return describeAreaError(error, area, formatter);
    const size = describeSize(area, formatter);
    return hasFilledHoles ? t('planner.import.filledHoles', { size }) : size;
  }

  function renderRow(item: ImportedArea, index: number): ReactElement {
    const fallbackName =
      item.area.type === 'Point'
        ? t('planner.import.waypointCircle')
        : t('planner.import.unnamed', { number: index + 1 });
    return (
      <ListRow
        leading={<AreaThumbnail area={item.area} tone={item.error ? 'danger' : 'accent'} />}
        title={item.name || fallbackName}
        subtitle={describeArea(item)}
        onPress={item.error ? undefined : () => onSelect(item)}
      />
    );
  }

  return <ListSheet {...list} title={t('planner.import.title')} renderRow={renderRow} />;
}

export function EarlierFlightsSheet({ onSelect, ...list }: AreaListProps<Flight>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderRow(flight: Flight): ReactElement {
    const date = formatter.formatDate(flight.plannedStart, getSiteTimeZone(flight.geometry));
    return (
      <ListRow
        leading={<AreaThumbnail area={flight.geometry} tone="accent" />}
        title={flight.title}
        subtitle={`${date} · ${describeSize(flight.geometry, formatter)}`}
        onPress={() => onSelect(flight)}
      />
    );
  }

  return <ListSheet {...list} title={t('planner.planAgain.title')} renderRow={renderRow} />;
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
