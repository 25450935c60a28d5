import { isRunningInExpoGo } from 'expo';
import { config } from './config';

/** Expo Go has no remote push, and on Android even importing the module there throws. */
const isPushAvailable = (): boolean => !isRunningInExpoGo() && Boolean(config.pushProjectId);

/** Asks for permission and gives this phone's token, or null if it can't receive pushes. */
export async function pushToken(): Promise<string | null> {
  if (!isPushAvailable()) return null;
  const notifications = await import('expo-notifications');
  await notifications.setNotificationChannelAsync('default', {
    name: 'Saleta',
    importance: notifications.AndroidImportance.HIGH,
  });
  if (!(await notifications.requestPermissionsAsync()).granted) return null;
  return (await notifications.getExpoPushTokenAsync({ projectId: config.pushProjectId })).data;
}

/** Calls `open` with the screen of each tapped push, the one that launched the app included. Gives the function that stops. */
export async function watchPushTaps(open: (url: string) => void): Promise<() => void> {
  if (!isPushAvailable()) return () => undefined;
  const notifications = await import('expo-notifications');
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  function follow(response: ReturnType<typeof notifications.getLastNotificationResponse>): void {
    const url = response?.notification.request.content.data?.url;
    notifications.clearLastNotificationResponse();
    if (typeof url === 'string' && /^\/(bookings|threads)\/[\w-]+$/.test(url)) open(url);
  }
  follow(notifications.getLastNotificationResponse());
  const subscription = notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
