import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../text";

interface OverlayProps {
  readonly label: string;
  /** For Escape and Android's back button. A stray tap outside closes nothing. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Covers the whole window for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

interface DialogProps extends Omit<OverlayProps, "label"> {
  readonly title: string;
  readonly actions: ReactNode;
}

/** A dialog whose content does its own scrolling. */
export function DialogFrame({ title, onClose, actions, children }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 items-center justify-center bg-black/50 px-4"
      >
        <View
          style={{ marginTop: top + 16, marginBottom: bottom + 16 }}
          className="w-full max-w-[520px] shrink gap-4 rounded-panel border border-line bg-ground py-6"
        >
          <Text role="heading" variant="title" className="px-6">
            {title}
          </Text>
          {children}
          <View className="flex-row flex-wrap justify-end gap-2 px-6">{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export function Dialog({ children, ...frame }: DialogProps) {
  return (
    <DialogFrame {...frame}>
      <ScrollView
        className="shrink grow-0"
        contentContainerClassName="gap-3 px-6"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </DialogFrame>
  );
}
