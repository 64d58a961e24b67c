import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EmergencyContact } from '@/api/services/emergencyContacts';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { QueryFallback } from '@/components/QueryState/QueryFallback';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { Screen } from '@/components/Screen/Screen';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import {
  useDeleteEmergencyContactMutation,
  useEmergencyContactsQuery,
  useUpdateEmergencyContactMutation,
} from '@/hooks/queries/emergencyContacts';
import { t } from '@/i18n';
import { formatPhone, isolateName } from '@/utils/text';

interface ContactCardProps {
  contact: EmergencyContact;
  isLast: boolean;
  onDelete(): void;
}

function ContactCard({ contact: { id, label, number, order, isManagement }, isLast, onDelete }: ContactCardProps) {
  const move = useUpdateEmergencyContactMutation();

  return (
    <Card>
      <Row gap="sm" style={styles.header}>
        <Column gap="xxs" style={layoutStyles.shrinkable}>
          <AppText variant="row">{label}</AppText>
          <AppText tone="neutral">{formatPhone(number)}</AppText>
        </Column>
        {isManagement && <StatusChip tone="primary" label={t('emergency.editor.management')} />}
      </Row>
      <Row gap="sm">
        <Row gap="sm" isFlexible>
          <RoundButton
            icon="arrow-up"
            variant="neutral"
            label={t('emergency.editor.moveUp', { label })}
            isDisabled={order === 0}
            onPress={() => move.mutate({ id, order: order - 1 })}
          />
          <RoundButton
            icon="arrow-down"
            variant="neutral"
            label={t('emergency.editor.moveDown', { label })}
            isDisabled={isLast}
            onPress={() => move.mutate({ id, order: order + 1 })}
          />
        </Row>
        <RoundButton
          icon="pencil"
          label={t('emergency.editor.editNamed', { label })}
          onPress={() => router.push(`/staff/emergency/${id}`)}
        />
        <RoundButton
          icon="trash-outline"
          variant="neutral"
          label={t('emergency.editor.deleteNamed', { label })}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

export function ContactListScreen() {
  const query = useEmergencyContactsQuery();
  const deletion = useDeleteEmergencyContactMutation();
  const [contactToDelete, setContactToDelete] = useState<EmergencyContact>();
  const contacts = query.data;
  const addButton = (
    <Button icon="add" label={t('emergency.editor.add')} onPress={() => router.push('/staff/emergency/new')} />
  );

  return (
    <Screen title={t('emergency.editor.title')} footer={addButton} onRefresh={query.refetch}>
      {!contacts && <QueryFallback query={query} />}
      {contacts?.length === 0 && (
        <Card>
          <EmptyState
            icon="call"
            tone="danger"
            title={t('emergency.editor.emptyTitle')}
            message={t('emergency.editor.emptyMessage')}
          />
        </Card>
      )}
      {contacts?.map((contact) => (
        <ContactCard
          key={contact.id}
          contact={contact}
          isLast={contact === contacts.at(-1)}
          onDelete={() => setContactToDelete(contact)}
        />
      ))}
      {contacts?.every(({ isManagement }) => !isManagement) && (
        <Note icon="alert-circle" tone="warning" text={t('emergency.editor.noManagement')} />
      )}
      <Note text={t('emergency.editor.nationalNote')} />
      {contactToDelete && (
        <ConfirmedAction
          icon="trash"
          title={t('emergency.editor.deleteTitle', { label: isolateName(contactToDelete.label) })}
          message={t('emergency.editor.deleteMessage')}
          confirmLabel={t('emergency.editor.delete')}
          successMessage={t('emergency.editor.deleted')}
          onConfirm={() => deletion.mutateAsync(contactToDelete.id)}
          onClose={() => setContactToDelete(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-between' },
});
