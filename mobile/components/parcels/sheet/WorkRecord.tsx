import { untouchedWork, type Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { ParcelTimeline } from '@/components/history/ParcelTimeline';
import { useProject } from '@/hooks/use-projects';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { ChangeTexts } from '../ChangeTexts';
import { useAuthorName } from './use-author-name';

interface Props {
  parcel: Parcel;
  /** Something done to it on this phone has yet to reach the server. */
  isUnsent: boolean;
  onShowOnMap?: () => void;
}

/** The parcel's last status change and latest note, each with its own author and time. */
export function WorkRecord({ parcel, isUnsent, onShowOnMap }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actor } = useProject(parcel.projectId);
  const nameOf = useAuthorName(parcel.projectId);
  const [isTimelineOpen, setTimelineOpen] = useState(false);

  const { status, note, noteAt, updatedAt } = parcel;
  const isNoteUnsent = isUnsent && parcel.noteBy === actor.userId && !!noteAt && noteAt >= updatedAt;
  const wasChanged = status !== 'pending' || parcel.version !== untouchedWork.version;
  const hasTimeline = wasChanged || !!note;
  if (!hasTimeline && !onShowOnMap) return null;

  function lastChange() {
    // After a correction, the pilot and the hour flown are not those of the last change.
    const done = t(`parcelSheet.changed.${status}`, {
      time: format.moment(parcel.completedAt ?? updatedAt),
      name: nameOf(status === 'completed' ? parcel.completedBy : parcel.updatedBy),
    });
    const change = dotted(done, parcel.aircraftId);
    const isLaterNoteUnsent = isNoteUnsent && noteAt !== updatedAt;
    if (parcel.updatedBy !== actor.userId || isLaterNoteUnsent) return change;
    return t(isUnsent ? 'parcelSheet.notSent' : 'parcelSheet.sent', { change });
  }

  function noteByline(at: string) {
    const change = t('notes.by', { name: nameOf(parcel.noteBy), time: format.moment(at) });
    return isNoteUnsent ? t('parcelSheet.notSent', { change }) : change;
  }

  const link = (label: string, onPress: () => void) => (
    <Button variant="link" size="small" label={label} onPress={onPress} className="-mx-2" />
  );
  const timelineLink = hasTimeline && link(t('parcelSheet.timeline'), () => setTimelineOpen(true));

  return (
    <View>
      {hasTimeline && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 py-1">
            <Text variant="label" tone="secondary">
              {wasChanged ? lastChange() : !parcel.reportedAt && t('parcelSheet.untouched')}
            </Text>
            <ChangeTexts reason={parcel.statusReason} />
          </View>
          {!onShowOnMap && timelineLink}
        </View>
      )}
      {!!note && (
        <View testID="sheet-note" className="border-l-2 border-muted pl-2.5">
          <Text variant="detail" selectable>
            {note}
          </Text>
          {!!noteAt && (
            <Text variant="label" tone="secondary">
              {noteByline(noteAt)}
            </Text>
          )}
        </View>
      )}
      {onShowOnMap && (
        <View className="flex-row flex-wrap justify-between">
          {link(t('parcelSheet.showOnMap'), onShowOnMap)}
          {timelineLink}
        </View>
      )}
      {isTimelineOpen && <ParcelTimeline parcel={parcel} onClose={() => setTimelineOpen(false)} />}
    </View>
  );
}
