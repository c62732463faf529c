import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { AccountGate } from "@/components/account";
import { ResourceView } from "@/components/request-state";
import { BackHeader, Screen } from "@/components/screen";
import { SearchField } from "@/components/text-field";
import { useAppContext } from "@/hooks/useAppContext";
import { useResource } from "@/hooks/useResource";
import { useSetting } from "@/hooks/useSetting";
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from "@/services/api";

import { FriendList } from "./FriendList";
import { SearchResults } from "./SearchResults";

export function Friends(): ReactNode {
  const { t } = useTranslation();
  const resource = useResource(useAppContext().stores.friends);
  const displayName = useSetting("displayName");
  const isDiscoverable = useSetting("isDiscoverable");
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const name = query.trim();

  return (
    <Screen header={<BackHeader title={t("friends.title")} />}>
      <AccountGate
        prompt={{
          pose: "wave",
          title: t("friends.guest.title"),
          message: t("friends.guest.message"),
        }}
      >
        <ResourceView resource={resource}>
          {(friends) => (
            <>
              <SearchField
                ref={searchRef}
                label={t("friends.search")}
                placeholder={t("friends.search")}
                hint={
                  isDiscoverable ? t("friends.ownName", { name: displayName }) : t("friends.hidden")
                }
                maxLength={MAX_SEARCH_LENGTH}
                value={query}
                onChangeText={setQuery}
              />
              {Array.from(name).length >= MIN_SEARCH_LENGTH ? (
                <SearchResults name={name} friends={friends} />
              ) : (
                <FriendList friends={friends} onSearch={() => searchRef.current?.focus()} />
              )}
            </>
          )}
        </ResourceView>
      </AccountGate>
    </Screen>
  );
}
