import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/button";
import { StateMessage } from "@/components/state-message";
import type { MascotPose } from "@/domain/mascot";
import { useAccountStore } from "@/hooks/useAccountStore";

type AccountGateProps = {
  /** Tells a guest what saving progress offers on this screen. */
  prompt: { pose: MascotPose; title: string; message: string };
  /** Shown to a guest above the mascot. */
  illustration?: ReactNode;
  children: ReactNode;
};

/** Shows `children` to a signed-in learner, and a way to sign up or sign in to anyone else. */
export function AccountGate({ prompt, illustration, children }: AccountGateProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useAccountStore((state) => state.status);
  const openSignIn = (): void => router.navigate("/account/sign-in");

  switch (status) {
    case "loading":
      return null;
    case "signedIn":
      return children;
    case "expired":
      return (
        <StateMessage
          pose="listen"
          title={t("account.expired.title")}
          message={t("account.expired.message")}
          action={{ label: t("account.signIn.submit"), onPress: openSignIn }}
        />
      );
    case "guest":
      return (
        <View style={styles.prompt}>
          {illustration}
          <View>
            <StateMessage
              {...prompt}
              action={{
                label: t("account.signUp.title"),
                onPress: () => router.navigate("/account/sign-up"),
              }}
            />
            <TextButton label={t("account.signIn.link")} onPress={openSignIn} />
          </View>
        </View>
      );
  }
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1, justifyContent: "center" } });
