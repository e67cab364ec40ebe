import {DEMO_LOGINS, DEMO_PASSWORD} from '../../../demo/logins.js';

export function LoginsSection() {
  return (
    <>
      {Object.values(DEMO_LOGINS).map(({email, description}) => (
        <div key={email} className="row">
          {description}
          <code>{email}</code>
        </div>
      ))}
      <div className="row">
        Password
        <code>{DEMO_PASSWORD}</code>
      </div>
    </>
  );
}
