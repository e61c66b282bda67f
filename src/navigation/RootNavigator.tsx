import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { createQueryClient } from "@/api/query-client";
import { SheetProvider } from "@/components/ui/SheetProvider";
import { AccountContext } from "@/context/account-context";
import { useOptionalAccount } from "@/context/auth-store";
import { useColors } from "@/hooks/theme/colors";
import { useDirection } from "@/i18n/language";

import { AuthNavigator } from "./AuthNavigator";
import { navigationRef } from "./navigation-ref";
import type { StackParams } from "./routes";
import { SignedInNavigator } from "./SignedInNavigator";

const LINKING: LinkingOptions<StackParams> = {
  prefixes: ["muruna://"],
  // Without a filter, a link could open any route by its name.
  filter: (url) => url.startsWith("muruna://join"),
  config: { initialRouteName: "Welcome", screens: { Join: "join" } },
};

const signedOutQueryClient = createQueryClient();

function useNavigationTheme(): Theme {
  const { background, surface, text, border, accentText } = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background,
      text,
      border,
      card: surface,
      primary: accentText,
    },
  };
}

/** The sign-in gate. */
function RootNavigator(): ReactElement {
  const account = useOptionalAccount();
  const direction = useDirection();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={theme}
      linking={{ ...LINKING, enabled: !account }}
    >
      {account ?
        <QueryClientProvider key={account.userId} client={account.queryClient}>
          <AccountContext value={account}>
            <SignedInNavigator />
          </AccountContext>
        </QueryClientProvider>
      : <QueryClientProvider client={signedOutQueryClient}>
          <SheetProvider>
            <AuthNavigator />
          </SheetProvider>
        </QueryClientProvider>
      }
    </NavigationContainer>
  );
}

export { RootNavigator };
