import { countCodePoints, FEEDBACK_MAX_CODE_POINTS } from '@pochikana/contract';
import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import type { FeedbackRejection } from '../../domain/feedback';
import { useFeedbackStore } from '../../store/storeHooks';
import { FeedbackField } from './FeedbackField';
import { OutboxNotices } from './OutboxNotices';

export function FeedbackScreen() {
  const text = useFeedbackStore(state => state.text);
  const queueText = useFeedbackStore(state => state.queueText);
  const restoreRejection = useFeedbackStore(state => state.restoreRejection);
  const removeSentDrafts = useFeedbackStore(state => state.removeSentDrafts);
  // The field is uncontrolled, so a new key is how it picks up a text that was not typed.
  const [fieldKey, setFieldKey] = useState(0);
  const codePointCount = countCodePoints(text.trim());
  const isOverLimit = codePointCount > FEEDBACK_MAX_CODE_POINTS;

  // A sent message is listed until the learner has seen it.
  useEffect(() => {
    return () => removeSentDrafts();
  }, [removeSentDrafts]);

  function handleSend() {
    queueText();
    setFieldKey(fieldKey + 1);
  }

  function handleEdit(rejection: FeedbackRejection) {
    restoreRejection(rejection);
    setFieldKey(fieldKey + 1);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Send feedback" />}
      footer={
        <Button
          label="Send"
          isDisabled={codePointCount === 0 || isOverLimit}
          onPress={handleSend}
        />
      }
      className="gap-3 px-5 pt-1"
    >
      <Text variant="headline">{'What would make\nPochikana better?'}</Text>
      <Text color="muted">
        Your message is sent with the app version. Nothing links it to you, so we can’t reply.
      </Text>
      <FeedbackField key={fieldKey} codePointCount={codePointCount} isOverLimit={isOverLimit} />
      <OutboxNotices onEdit={handleEdit} />
    </ScrollScreen>
  );
}
