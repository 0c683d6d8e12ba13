export { UseModeRoute as default } from "@/screens/routes";
