import {useState} from 'react';
import {DeviceFrame} from './DeviceFrame.jsx';
import {PANEL_SECTIONS} from './panelSections.js';

/** The simulated device beside its control panel. A change of `settings` restarts the app. */
export function PreviewPage({apiUrl}) {
  const [settings, setSettings] = useState({apiUrl, device: 'phone', textScale: 1});
  const [adapters, setAdapters] = useState(null);

  function changeSettings(changes) {
    setSettings({...settings, ...changes});
  }

  return (
    <>
      <DeviceFrame settings={settings} onStart={setAdapters} />
      <aside>
        <h1>Sunward preview</h1>
        {adapters
          ? PANEL_SECTIONS.map(({title, Section}) => (
              <section key={title}>
                <h2>{title}</h2>
                <Section
                  adapters={adapters}
                  settings={settings}
                  onChangeSettings={changeSettings}
                />
              </section>
            ))
          : null}
      </aside>
    </>
  );
}
