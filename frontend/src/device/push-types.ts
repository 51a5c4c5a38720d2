export interface PushMessage {
  workOrderId: string;
  title: string;
  body: string;
}

export interface PushService {
  /** Resolves to whether the user allows notifications. */
  register(): Promise<boolean>;
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Push with no vendor: messages come from sync on this device. */
export interface LocalPushService extends PushService {
  deliver(message: PushMessage): Promise<void>;
  /** A tap on a notification, including one that started the app. */
  onOpen(handler: (workOrderId: string) => void): () => void;
}

/** The platform's notification tray. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  dismissAll(): Promise<void>;
  onTap(handler: (workOrderId: string) => void): () => void;
}
