import { useStore } from "zustand";

import type { ProgressState } from "@/stores/progressStore";

import { useAppContext } from "./useAppContext";

export function useProgressStore<Value>(selectValue: (state: ProgressState) => Value): Value {
  return useStore(useAppContext().stores.progress, selectValue);
}
