import type { ReactElement } from 'react';

import { goAlongRoute } from '../../features/navigation/goTo';
import { routeSummary } from '../../features/routes/routeSummary';
import { openTab } from '../../features/routing/pages';
import { Slot } from '../../features/slots/Slot';
import { t } from '../../i18n/text';
import { isValidRouteName, legBetween } from '../../lib/routes/route';
import { reportSaveFailure } from '../../store/alertStore';
import { changeDraft, closeDraft, saveDraft, useDraft } from '../../store/draftStore';
import { waypointName } from '../../store/navigationStore';
import { deleteRoute } from '../../store/routeStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Card, Column, Row } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { confirm } from '../../ui/sheets';
import { Text } from '../../ui/Text';

export function RouteEditorScreen(): ReactElement | null {
  const format = useFormatter();
  const draft = useDraft((state) => state.draft);
  if (!draft) return null;
  const { id, name, waypoints } = draft;
  const disabled = !isValidRouteName(name) || waypoints.length === 0;

  async function remove(routeId: string): Promise<void> {
    if (!(await confirm({ title: t('routes.deleteTitle', { name }), action: t('common.delete'), destructive: true })))
      return;
    await deleteRoute(routeId);
    await closeDraft();
    openTab('Routes');
  }

  const footer = (
    <Row>
      <Button
        grow
        look="outlined"
        label={t('common.save')}
        testID="editor.save"
        disabled={disabled}
        onPress={() => void saveDraft(draft).then(() => openTab('Routes'), reportSaveFailure)}
      />
      <Button
        grow
        icon="navigation"
        label={t('navigation.start')}
        testID="editor.start"
        disabled={disabled}
        onPress={() => void saveDraft(draft).then(goAlongRoute, reportSaveFailure)}
      />
    </Row>
  );
  return (
    <Page testID="editor.screen" footer={footer}>
      <Field
        label={t('routes.name')}
        testID="editor.name"
        value={name}
        onChangeText={(typed) => changeDraft({ name: typed })}
        error={isValidRouteName(name) ? null : t('routes.nameError')}
      />
      <Text kind="section" testID="editor.total">
        {routeSummary(waypoints, format)}
      </Text>
      <Card>
        {waypoints.map((waypoint, index) => {
          const leg = index > 0 && legBetween(waypoints[index - 1], waypoint);
          return (
            <Row key={index} testID="editor.waypoint">
              <Column gap="xs" grow>
                <Text kind="strong">{waypointName(waypoints, index)}</Text>
                <Text kind="caption" colour="quietText">
                  {format.position(waypoint)}
                </Text>
              </Column>
              {leg && (
                <Text kind="caption">{`${format.bearing(leg.trueBearingDeg, waypoint).text}\n${format.distance(leg.distanceNm).text}`}</Text>
              )}
            </Row>
          );
        })}
      </Card>
      <Slot slot="routeCards" {...draft} />
      <Button
        look="outlined"
        icon="map"
        label={t('routes.editOnChart')}
        testID="editor.onChart"
        onPress={() => openTab('Chart')}
      />
      <Slot slot="routeActions" {...draft} />
      {id !== null && (
        <Button
          look="red"
          label={t('common.delete')}
          testID="editor.delete"
          onPress={() => void remove(id).catch(reportSaveFailure)}
        />
      )}
    </Page>
  );
}
