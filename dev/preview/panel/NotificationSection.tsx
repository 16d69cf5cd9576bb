import Bell from 'lucide-react-native/icons/bell';
import {Section} from '../controls/Section';
import {useSimulator} from '../SimulatorContext';
import {NotificationActions} from './NotificationActions';
import {NotificationCard} from './NotificationCard';

export function NotificationSection() {
  const {shade, setForeground} = useSimulator().phone;
  const notifications = shade.getNotifications();
  const fallbacks = shade.getFallbacks();

  return (
    <Section icon={Bell} title="Notifications">
      {notifications.length + fallbacks.length === 0 && (
        <p className="hint">No notifications</p>
      )}
      {notifications.map(notification => (
        <NotificationCard
          key={`${notification.channel}:${notification.threadId}`}
          title={notification.title}
          subtitle={notification.subtitle}
          lines={notification.lines.map(line => line.text)}
          onOpen={() => shade.tapNotification(notification)}
          onDismiss={() => shade.dismissNotification(notification)}>
          <NotificationActions notification={notification} />
        </NotificationCard>
      ))}
      {fallbacks.map(({deliveryId, address}) => (
        <NotificationCard
          key={deliveryId}
          title={address ?? 'Unknown sender'}
          lines={['New message']}
          onOpen={() => {
            shade.dismissFallback(deliveryId);
            setForeground(true);
          }}
          onDismiss={() => shade.dismissFallback(deliveryId)}
        />
      ))}
    </Section>
  );
}
