import type { ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { styles } from "./EmptyState.styles";
import { Icon, type IconName } from "./Icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View style={[shared.column, styles.state]}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} />
      </View>
      <AppText level={2} variant="heading" style={shared.centredText}>
        {title}
      </AppText>
      {hint && (
        <AppText tone="secondary" style={shared.centredText}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} />}
    </View>
  );
}
