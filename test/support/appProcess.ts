import type { Services } from '../../src/services/Services';

/** Gives one app process its own `Services`, so that `killProcess` can cut it off from the phone. */
export const createAppProcess = (phoneServices: Services) => {
  const cleanups = new Set<() => void>();
  let isAlive = true;

  const connectService = <Service extends object>(service: Service): Service =>
    new Proxy(service, {
      get:
        (target, method) =>
        (...args) => {
          if (!isAlive && method !== 'getNow' && method !== 'getTimeZoneId') {
            return method === 'startTimer' ? () => {} : new Promise(() => {});
          }
          const result = target[method](...args);
          if (method === 'subscribe' || method === 'startTimer') {
            cleanups.add(result);
          }
          return result;
        },
    });

  const services: Services = {
    ...phoneServices,
    clock: connectService(phoneServices.clock),
    entitlements: connectService(phoneServices.entitlements),
    lifecycle: connectService(phoneServices.lifecycle),
    scheduler: connectService(phoneServices.scheduler),
    storage: connectService(phoneServices.storage),
  };

  const killProcess = () => {
    isAlive = false;
    cleanups.forEach(cleanUp => cleanUp());
  };

  return { services, killProcess };
};
