/** A service that the shell chooses: a phone adapter, a browser adapter or a test's stand-in. Call it to get the service. */
export type Port<Service> = (() => Service) & { provide: (service: Service) => void };

export function createPort<Service>(name: string): Port<Service> {
  let provided: Service | undefined;
  function get(): Service {
    if (provided === undefined) throw new Error(`The ${name} service was used before start-up.`);
    return provided;
  }
  return Object.assign(get, { provide: (service: Service) => void (provided = service) });
}
