import {createFakeBackgroundTasks} from './media/createFakeBackgroundTasks.js';
import {createFakeCamera} from './media/createFakeCamera.jsx';
import {createFakeDocumentPicker} from './media/createFakeDocumentPicker.js';
import {createFakeFiles} from './media/createFakeFiles.js';
import {createFakeImageResizer} from './media/createFakeImageResizer.js';
import {createFakeLocalNotifications} from './media/createFakeLocalNotifications.js';
import {createFakeShare} from './media/createFakeShare.js';
import {FakePdfView} from './media/FakePdfView.jsx';
import {FakeVideoView} from './media/FakeVideoView.jsx';
import {FakeWebView} from './media/FakeWebView.jsx';

/** `sampleImages` is a list of `{name, uri}` for the camera. docs/adapters.md lists the controls. */
export function createFakeMediaAdapters({sampleImages, openBackingDatabase} = {}) {
  return {
    backgroundTasks: createFakeBackgroundTasks(),
    camera: createFakeCamera({sampleImages}),
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles({openBackingDatabase}),
    imageResizer: createFakeImageResizer(),
    localNotifications: createFakeLocalNotifications(),
    PdfView: FakePdfView,
    share: createFakeShare(),
    VideoView: FakeVideoView,
    WebView: FakeWebView,
  };
}
