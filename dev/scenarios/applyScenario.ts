import type { LearnerProgress } from "@/domain/progress";
import { getDeviceLanguage } from "@/services/getDeviceLanguage";
import { ProgressRepository } from "@/services/storage";
import type { Services } from "@/services/types";

import { FakeKeyValueStore } from "../fakes/FakeKeyValueStore";
import { createLearner } from "./createLearner";
import { type Scenario, SCENARIOS } from "./scenarios";

/** Holds a seeded learner in memory, so that a scenario never touches stored progress. */
class ScenarioRepository extends ProgressRepository {
  private isSeeded = false;

  constructor(
    private readonly scenario: Scenario,
    private readonly services: Services,
    private readonly fakeStore = new FakeKeyValueStore()
  ) {
    super(fakeStore, getDeviceLanguage());
  }

  override async load(): Promise<LearnerProgress> {
    const { learner, storageFailure } = this.scenario;
    if (learner && !this.isSeeded) {
      this.isSeeded = true;
      const options = { language: getDeviceLanguage(), ...learner };
      await super.load();
      await this.replaceAll(
        createLearner(this.services.course, options, this.services.getTime()),
        null
      );
    }
    this.fakeStore.failReads = storageFailure === "read";
    this.fakeStore.failWrites = storageFailure === "write";
    return super.load();
  }
}

export function applyScenario(services: Services, scenarioName?: string | null): Services {
  if (!scenarioName) {
    return services;
  }
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`
    );
  }
  return { ...services, progressRepository: new ScenarioRepository(scenario, services) };
}
