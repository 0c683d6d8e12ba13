export {
  RootLayout as default,
  ErrorScreen as ErrorBoundary,
  unstable_settings,
} from "@/screens/routes";
