import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/text';
import { reorderWaypoint } from '../../lib/routes/editWaypoints';
import type { Waypoint } from '../../lib/routes/route';
import { editDraftWaypoints } from '../../store/draftStore';
import { waypointName } from '../../store/navigationStore';
import { useFormatter } from '../../store/settingsStore';
import { useTheme } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { toneStyle } from '../../ui/tone';
import { Touchable } from '../../ui/Touchable';
import { legSummary } from './routeSummary';
import { openWaypointSheet } from './WaypointSheet';

export function WaypointRow({ waypoints, index }: { waypoints: Waypoint[]; index: number }): ReactElement {
  const format = useFormatter();
  const { colours } = useTheme();
  const waypoint = waypoints[index];
  const name = waypointName(waypoints, index);
  const position = format.position(waypoint);
  const leg = index > 0 ? legSummary(waypoints[index - 1], waypoint, format) : '';
  const moveTo = (toIndex: number): void => editDraftWaypoints((all) => reorderWaypoint(all, index, toIndex));
  return (
    <Row gap="xs" style={[styles.row, toneStyle(colours, 'plain')]}>
      <Touchable
        label={`${name}, ${position} ${leg}`}
        testID="editor.waypoint"
        style={styles.words}
        onPress={() => openWaypointSheet(waypoints, index)}
      >
        <Text kind="strong">{waypoint.name ? `${index + 1}. ${name}` : name}</Text>
        <Text kind="caption" colour="quietText">
          {position}
        </Text>
        {!!leg && <Text kind="caption">{leg}</Text>}
      </Touchable>
      <IconButton
        icon="arrow-upward"
        label={t('routes.moveUp', { name })}
        testID="editor.moveUp"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={t('routes.moveDown', { name })}
        testID="editor.moveDown"
        disabled={index === waypoints.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.tile, marginBottom: SPACE.sm },
  words: { flex: 1, gap: 2, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
});
