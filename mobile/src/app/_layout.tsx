export { AppShell as default } from '../screens/shell/app-shell';
export { CrashScreen as ErrorBoundary } from '../screens/shell/crash-screen';
