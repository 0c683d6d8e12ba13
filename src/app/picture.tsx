export { PickerRoute as default } from "@/screens/routes";
