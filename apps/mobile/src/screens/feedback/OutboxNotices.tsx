import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { Notice, type NoticeProps } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { FeedbackDraft, FeedbackRejection } from '../../domain/feedback';
import { useFeedbackStore } from '../../store/storeHooks';

function describeDraft(draft: FeedbackDraft, sendingDraftId: string | null): NoticeProps {
  if (draft.sent) {
    return { variant: 'success', icon: CircleCheck, title: 'Sent. Thank you!' };
  }
  return draft.id === sendingDraftId
    ? { variant: 'neutral', icon: Send, title: 'Sending…' }
    : { variant: 'neutral', icon: CloudOff, title: 'Will send when online' };
}

export function OutboxNotices({ onEdit }: { onEdit: (rejection: FeedbackRejection) => void }) {
  const { drafts, rejections } = useFeedbackStore(state => state.outbox);
  const sendingDraftId = useFeedbackStore(state => state.sendingDraftId);
  const removeRejection = useFeedbackStore(state => state.removeRejection);

  return (
    <>
      {rejections.map(rejection => (
        <Notice
          key={rejection.id}
          variant="error"
          icon={CircleAlert}
          title="We couldn’t accept this message"
          description={`The reason given: ${rejection.reason}`}
        >
          <Text variant="detail">{`“${rejection.text}”`}</Text>
          <View className="-mb-2 flex-row flex-wrap gap-x-5">
            <TextButton label="Edit message" onPress={() => onEdit(rejection)} />
            <TextButton label="Discard" onPress={() => removeRejection(rejection.id)} />
          </View>
        </Notice>
      ))}
      {drafts.toReversed().map(draft => (
        <Notice key={draft.id} {...describeDraft(draft, sendingDraftId)}>
          <Text variant="detail" color="muted" numberOfLines={2}>{`“${draft.text}”`}</Text>
        </Notice>
      ))}
    </>
  );
}
