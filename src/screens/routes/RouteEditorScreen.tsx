import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { goAlongRoute } from '../../features/navigation/goTo';
import { deleteWithUndo, duplicateDraft, editOnChart } from '../../features/routes/draftActions';
import { routeSummary } from '../../features/routes/routeSummary';
import { UndoButtons } from '../../features/routes/UndoButtons';
import { WaypointRow } from '../../features/routes/WaypointRow';
import { openNewWaypointSheet } from '../../features/routes/WaypointSheet';
import { openTab } from '../../features/routing/pages';
import { Slot } from '../../features/slots/Slot';
import { t } from '../../i18n/text';
import { isValidRouteName } from '../../lib/routes/route';
import { reportSaveFailure } from '../../store/alertStore';
import { changeDraft, saveDraft, useDraft, type Draft } from '../../store/draftStore';
import { useRoutes } from '../../store/routeStore';
import { useFormatter } from '../../store/settingsStore';
import { SPACE } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

type Props = { draft: Draft };

const canSave = ({ name, waypoints }: Draft): boolean => isValidRouteName(name) && waypoints.length > 0;

function NameAndTotal({ draft: { name, waypoints } }: Props): ReactElement {
  const format = useFormatter();
  return (
    <Column gap="md" style={styles.heading}>
      <Field
        label={t('routes.name')}
        testID="editor.name"
        value={name}
        onChangeText={(typed) => changeDraft({ name: typed })}
        error={isValidRouteName(name) ? null : t('routes.nameError')}
      />
      <Row>
        <Column grow>
          <Text kind="section" testID="editor.total">
            {routeSummary(waypoints, format)}
          </Text>
        </Column>
        <UndoButtons testID="editor" />
      </Row>
      {waypoints.length === 0 && <Text colour="quietText">{t('routes.noWaypoints')}</Text>}
    </Column>
  );
}

function RouteActions({ draft }: Props): ReactElement {
  const saved = useRoutes((state) => state.routes.find((route) => route.id === draft.id));
  return (
    <Column>
      <Button
        look="outlined"
        icon="add"
        label={t('routes.addWaypoint')}
        testID="editor.add"
        onPress={openNewWaypointSheet}
      />
      <Button
        look="outlined"
        icon="map"
        label={t('routes.editOnChart')}
        testID="editor.onChart"
        onPress={() => editOnChart(draft)}
      />
      <Slot slot="routeCards" {...draft} />
      <Row>
        <Button
          grow
          look="outlined"
          icon="swap-vert"
          label={t('routes.reverse')}
          testID="editor.reverse"
          disabled={draft.waypoints.length < 2}
          onPress={() => changeDraft({ waypoints: [...draft.waypoints].reverse() })}
        />
        {saved && (
          <Button
            grow
            look="outlined"
            icon="content-copy"
            label={t('routes.duplicate')}
            testID="editor.duplicate"
            disabled={!canSave(draft)}
            onPress={() => void duplicateDraft(draft).catch(reportSaveFailure)}
          />
        )}
      </Row>
      <Slot slot="routeActions" {...draft} />
      {saved && (
        <Button
          look="red"
          label={t('common.delete')}
          testID="editor.delete"
          onPress={() => void deleteWithUndo(saved).catch(reportSaveFailure)}
        />
      )}
    </Column>
  );
}

function SaveOrStart({ draft }: Props): ReactElement {
  const disabled = !canSave(draft);
  return (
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
}

export function RouteEditorScreen(): ReactElement | null {
  const draft = useDraft((state) => state.draft);
  if (!draft) return null;
  return (
    <Page testID="editor.screen" scrolls={false} footer={<SaveOrStart draft={draft} />}>
      <FlatList
        data={draft.waypoints}
        keyboardShouldPersistTaps="handled"
        renderItem={({ index }) => <WaypointRow waypoints={draft.waypoints} index={index} />}
        ListHeaderComponent={<NameAndTotal draft={draft} />}
        ListFooterComponent={<RouteActions draft={draft} />}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.md },
  // The list scrolls to the page's edges, through its padding.
  list: { marginVertical: -SPACE.lg },
  listContent: { paddingVertical: SPACE.lg },
});
