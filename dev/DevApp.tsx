import { App } from '@/App';
import { createDevServices } from './devServices';
import { AccountChooser } from './standIns/AccountChooser';

const services = createDevServices();

export function DevApp() {
  return (
    <>
      <App services={services} />
      <AccountChooser />
    </>
  );
}
