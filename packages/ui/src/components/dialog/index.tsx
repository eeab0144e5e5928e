import { createModal, ModalContext } from "@gluestack-ui/core/modal/creator";
import { use, useRef, type ReactNode } from "react";
import { Modal, View, type TextInput, type ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Pressable } from "../pressable";
import { Text } from "../text";
import { DialogBody, type DialogBodyProps } from "./dialog-body";
import { FirstInputContext, RevealErrorContext } from "./dialog-contexts";

/** The overlay round it is already the dialog to a screen reader. */
function Card(props: ViewProps) {
  return <View {...props} role={undefined} aria-modal={undefined} aria-label={undefined} />;
}

const BaseModal = createModal({
  Root: View,
  Backdrop: View,
  Content: Card,
  Header: View,
  Body: DialogBody,
  Footer: View,
  CloseButton: Pressable,
});

interface OverlayProps {
  readonly label: string;
  /** For Escape, Android's back button and VoiceOver's scrub. A stray tap outside closes nothing. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/**
 * Covers the whole window for as long as it is mounted. It stands in for the root of gluestack's
 * modal, whose portal loses the screen's contexts, and whose native window has no name and does not turn.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const initialFocusRef = useRef<TextInput>(null);
  const modal = { ...use(ModalContext), visible: true, handleClose: onClose, initialFocusRef };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <ModalContext value={modal}>
        <FirstInputContext value={initialFocusRef}>
          <RevealErrorContext value={null}>{children}</RevealErrorContext>
        </FirstInputContext>
      </ModalContext>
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
      <BaseModal.Backdrop className="absolute inset-0 bg-black/50" />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 16 }}
      >
        <BaseModal.Content
          // The overlay keeps the focus inside, and gives it back.
          focusScope={false}
          aria-label={title}
          style={{ marginTop: top + 16, marginBottom: bottom + 16 }}
          className="w-full max-w-[520px] shrink gap-4 rounded-panel border border-line bg-ground py-6 web:outline-none"
        >
          <BaseModal.Header className="px-6">
            <Text role="heading" variant="title">
              {title}
            </Text>
          </BaseModal.Header>
          {children}
          <BaseModal.Footer className="flex-row flex-wrap justify-end gap-2 px-6">
            {actions}
          </BaseModal.Footer>
        </BaseModal.Content>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export function Dialog({ attempts, children, ...frame }: DialogProps & DialogBodyProps) {
  return (
    <DialogFrame {...frame}>
      <BaseModal.Body attempts={attempts}>{children}</BaseModal.Body>
    </DialogFrame>
  );
}
