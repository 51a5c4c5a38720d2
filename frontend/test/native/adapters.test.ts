// One file, because each test file loads React Native afresh on each platform.
import './adapters/app-config';
import './adapters/date-time';
import './adapters/files';
import './adapters/nfc';
import './adapters/push';
import './adapters/readers';
import './adapters/signing';
import './adapters/storage';
