import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  FieldMessage,
  IconButton,
  NumberField,
  Row,
  Sheet,
  Stack,
} from '../../../components/ui';
import type { NumberFieldValue } from '../../../components/ui';

/** All numbers are integers in the stored unit. */
interface Quantity {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  presets: number[];
  /** Typed units per stored unit, such as feet per metre. */
  unitFactor?: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

export interface SettingSheetProps {
  /** The live verdict, which the sheet would otherwise cover. */
  verdict: ReactNode;
  onClose(): void;
}

interface QuantitySheetProps extends SettingSheetProps, PropsWithChildren {
  title: string;
  quantity: Quantity;
}

/** Edits one number by typing, stepping or a preset. Each valid change applies at once. */
export function QuantitySheet({
  title,
  quantity,
  verdict,
  onClose,
  children,
}: QuantitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { label, value, min, max, step, presets, unitFactor = 1, formatValue, onChange } = quantity;
  const [typing, setTyping] = useState<{ input: NumberFieldValue; initialValue: number }>();
  const isInvalid = typing !== undefined && parseInput(typing.input) === null;

  function parseInput(input: NumberFieldValue): number | null {
    if (typeof input !== 'number') return null;
    const parsedValue = Math.round(input / unitFactor);
    return parsedValue >= min && parsedValue <= max ? parsedValue : null;
  }

  function handleInput(input: NumberFieldValue): void {
    const initialValue = typing?.initialValue ?? value;
    setTyping({ input, initialValue });
    // Invalid text restores the earlier value: typing 2500 must not leave 250 applied.
    onChange(parseInput(input) ?? initialValue);
  }

  function selectValue(nextValue: number): void {
    setTyping(undefined);
    onChange(Math.min(Math.max(nextValue, min), max));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={isInvalid} onPress={onClose} />}
    >
      {verdict}
      {children}
      <Stack gap="xs">
        <Row align="flex-end">
          <Stack fill>
            <NumberField
              selectTextOnFocus
              label={label}
              value={typing ? typing.input : Math.round(value * unitFactor)}
              onChange={handleInput}
            />
          </Stack>
          <IconButton
            icon={Minus}
            label={t('planner.quantity.decrease')}
            disabled={value <= min}
            onPress={() => selectValue((Math.ceil(value / step) - 1) * step)}
          />
          <IconButton
            icon={Plus}
            label={t('planner.quantity.increase')}
            disabled={value >= max}
            onPress={() => selectValue((Math.floor(value / step) + 1) * step)}
          />
        </Row>
        {isInvalid && (
          <FieldMessage
            error={t('planner.quantity.range', { min: formatValue(min), max: formatValue(max) })}
          />
        )}
        <ChipGroup
          hideLabel
          label={t('planner.quantity.presets')}
          options={presets.map(preset => ({ value: preset, label: formatValue(preset) }))}
          value={value}
          onChange={selectValue}
        />
      </Stack>
    </Sheet>
  );
}
