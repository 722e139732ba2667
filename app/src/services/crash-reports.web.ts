import type * as Phone from './crash-reports';

// The preview sends nothing outside. Its errors are in the browser's console.
export const startCrashReports: typeof Phone.startCrashReports = () => {};
export const nameCrashReports: typeof Phone.nameCrashReports = () => {};
