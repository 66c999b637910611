declare module "react-native-switch-selector" {
  import type { ComponentType, ReactNode } from "react";
  import type { TouchableOpacityProps } from "react-native";

  interface SwitchSelectorProps {
    options: { value: number; label: string; accessibilityLabel: string; customIcon: ReactNode }[];
    initial: number;
    onPress: (value: number) => void;
    height: number;
    borderRadius: number;
    backgroundColor: string;
    buttonColor: string;
    selectedTextContainerStyle: TouchableOpacityProps["style"];
    textContainerStyle: TouchableOpacityProps["style"];
    touchableProps: TouchableOpacityProps;
  }

  const SwitchSelector: ComponentType<SwitchSelectorProps>;
  export default SwitchSelector;
}
