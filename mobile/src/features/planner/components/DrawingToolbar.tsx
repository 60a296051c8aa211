import { computeAreaM2 } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Info from 'lucide-react-native/icons/info';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import type { AreaEditor } from '../hooks/useAreaEditor';
import { TOOLS } from '../model/editorState';
import type { Tool } from '../model/editorState';
import { floatingStyles } from './floatingStyles';
import { ValueButton } from './ValueButton';

const TOOL_ICONS: Record<Tool, LucideIcon> = { circle: CircleDot, polygon: Pentagon, zones: Info };

interface DrawingToolbarProps {
  editor: AreaEditor;
  onEditRadius(): void;
  onShowArea(): void;
}

function AreaSize({ editor, onEditRadius, onShowArea }: DrawingToolbarProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const drawing = editor.preview ?? editor.drawing;
  const measurableArea = editor.error === 'selfIntersecting' ? null : editor.area;
  const areaText = measurableArea ? formatter.formatArea(computeAreaM2(measurableArea)) : '–';

  if (drawing.shape === 'polygon') {
    const label = t('planner.cornerCount', { count: drawing.vertices.length });
    return <ValueButton label={label} value={areaText} onPress={onShowArea} style={styles.size} />;
  }
  return (
    <ValueButton
      opensEditor
      label={t('planner.radius.title')}
      caption={editor.area ? areaText : undefined}
      value={formatter.formatDistance(drawing.radiusM)}
      onPress={onEditRadius}
      style={styles.size}
    />
  );
}

export function DrawingToolbar(props: DrawingToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { tool: selectedTool, undoStack, dispatch } = props.editor;
  return (
    <Row style={floatingStyles.passThrough}>
      <Row fill style={[floatingStyles.surface, styles.bar]}>
        <Row role="radiogroup" aria-label={t('planner.tools.label')} style={styles.tools}>
          {TOOLS.map(tool => {
            const isSelected = tool === selectedTool;
            const color = isSelected ? 'accent' : 'textSecondary';
            return (
              <Touchable
                key={tool}
                role="radio"
                aria-checked={isSelected}
                onPress={() => dispatch({ type: 'selectTool', tool })}
                style={[styles.tool, isSelected && styles.selectedTool]}
              >
                <Icon icon={TOOL_ICONS[tool]} color={color} />
                <Text variant="badge" color={color}>
                  {t(`planner.tools.${tool}`)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
        <AreaSize {...props} />
      </Row>
      <IconButton
        floating
        icon={Undo2}
        label={t('planner.undo')}
        disabled={undoStack.length === 0}
        onPress={() => dispatch({ type: 'undo' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, borderRadius: radii.card, padding: 2 },
  tools: { gap: 0 },
  tool: {
    alignItems: 'center',
    gap: 2,
    minWidth: 52,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selectedTool: { backgroundColor: colors.accentTintStrong },
  size: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
});
