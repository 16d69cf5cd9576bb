import {useState} from 'react';
import type {NotificationRequest} from '../../../src/native/NativeTextwardSms';
import {Button} from '../controls/Button';
import {Field} from '../controls/Field';
import {Form} from '../controls/Form';
import {useSimulator} from '../SimulatorContext';

interface Props {
  notification: NotificationRequest;
}

export function NotificationActions({notification}: Props) {
  const {shade} = useSimulator().phone;
  const [replyText, setReplyText] = useState<string | null>(null);
  const {copyLabel, reply, markReadLabel} = notification;

  async function sendReply(text: string): Promise<void> {
    await shade.sendReply(notification, text);
    setReplyText(null);
  }

  if (reply && replyText !== null) {
    return (
      <Form layout="inline-form" onSubmit={() => void sendReply(replyText)}>
        <Field
          label={reply.label}
          value={replyText}
          pattern=".*\S.*"
          onChange={setReplyText}
        />
        <Button label="Send" variant="primary" />
      </Form>
    );
  }

  return (
    <div className="row notification-actions">
      {copyLabel !== null && (
        <button onClick={() => void shade.pressCopy(notification)}>
          {copyLabel}
        </button>
      )}
      {reply && <button onClick={() => setReplyText('')}>{reply.label}</button>}
      <button onClick={() => void shade.pressMarkRead(notification)}>
        {markReadLabel}
      </button>
    </div>
  );
}
