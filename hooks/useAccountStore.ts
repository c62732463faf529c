import { useStore } from "zustand";

import type { AccountState } from "@/stores/accountStore";

import { useAppContext } from "./useAppContext";

export function useAccountStore<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useAppContext().stores.account, selectValue);
}
