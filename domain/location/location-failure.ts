/** The user or the device does not allow a fix. `blocked` can be lifted only in system settings. */
export type LocationRefusal = 'denied' | 'blocked' | 'servicesDisabled';

/** `unavailable` means that a fix was allowed but failed or timed out. */
export type LocationFailure = LocationRefusal | 'unavailable';
