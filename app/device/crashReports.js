import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export function createCrashReports() {
  // A build without Firebase files has no default app, and getCrashlytics would throw.
  if (getApps().length === 0) {
    return { recordError: () => {} };
  }
  // Creating the instance also installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
