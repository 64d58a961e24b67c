import { useState } from 'react';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { EqualColumns } from '@/components/Layout/EqualColumns';
import { Note } from '@/components/Note/Note';
import { OwnerContact } from '@/components/OwnerContact/OwnerContact';
import { t } from '@/i18n';

import { OutcomeCard } from '../OutcomeCard';
import { RequestFrame } from '../RequestFrame';
import { DescriptionSection, NotesSection, ProgressSection } from '../RequestSections';
import { isOpen } from '../statuses';

import { StaffActionDialog } from './StaffActionDialog';
import { ALTERNATIVE_ACTIONS, NEXT_ACTIONS, type StaffAction } from './staffActions';

export function StaffRequestScreen() {
  const [openAction, setOpenAction] = useState<StaffAction>();

  function renderButton(action: StaffAction | undefined, props?: Partial<ButtonProps>) {
    if (!action) return null;
    return <Button label={t(`maintenance.staff.${action}.label`)} onPress={() => setOpenAction(action)} {...props} />;
  }

  function renderFooter({ status }: MaintenanceRequest) {
    if (!isOpen(status)) return null;
    return (
      <EqualColumns>
        {renderButton(ALTERNATIVE_ACTIONS[status], { variant: 'secondary' })}
        {renderButton(NEXT_ACTIONS[status])}
      </EqualColumns>
    );
  }

  return (
    <RequestFrame renderFooter={renderFooter}>
      {(request) => (
        <>
          <OwnerContact
            name={request.ownerName ?? t('maintenance.staff.formerOwner')}
            phone={request.ownerPhone}
            unitLabels={[request.unitLabel]}
          />
          <OutcomeCard request={request} />
          {request.status === 'quoted' && <Note icon="time-outline" text={t('maintenance.staff.awaitingOwner')} />}
          <DescriptionSection request={request} title={t('maintenance.staff.request')} />
          <ProgressSection request={request} />
          <NotesSection title={t('maintenance.detail.notes')} notes={request.staffNotes} />
          {isOpen(request.status) &&
            request.status !== 'submitted' &&
            renderButton('reassign', { isCompact: true, variant: 'secondary', icon: 'swap-horizontal' })}
          {request.status !== 'completed' &&
            renderButton('note', { isCompact: true, variant: 'secondary', icon: 'create-outline' })}
          {isOpen(request.status) && renderButton('cancel', { isCompact: true, variant: 'dangerText' })}
          {openAction && (
            <StaffActionDialog action={openAction} request={request} onClose={() => setOpenAction(undefined)} />
          )}
        </>
      )}
    </RequestFrame>
  );
}
