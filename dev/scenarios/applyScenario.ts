import type { LearnerProgress } from "@/domain/progress";
import { getDeviceLanguage } from "@/services/getDeviceLanguage";
import { ProgressRepository, ResponseCache } from "@/services/storage";
import type { Services } from "@/services/types";

import { FakeKeyValueStore } from "../fakes/FakeKeyValueStore";
import { FakeTokenStore } from "../fakes/FakeTokenStore";
import { FakeServer } from "../fakes/server";
import { createLearner } from "./createLearner";
import { type Scenario, SCENARIOS } from "./scenarios";
import { seedAccount } from "./seedAccount";

/** Holds a seeded learner in memory, so that a scenario never touches stored progress. */
class ScenarioRepository extends ProgressRepository {
  private isSeeded = false;

  constructor(
    private readonly scenario: Scenario,
    private readonly services: Services,
    private readonly server: FakeServer,
    private readonly fakeStore = new FakeKeyValueStore()
  ) {
    super(fakeStore, getDeviceLanguage());
  }

  override async load(): Promise<LearnerProgress> {
    const { learner, account, storageFailure } = this.scenario;
    if (learner && !this.isSeeded) {
      this.isSeeded = true;
      const options = { language: getDeviceLanguage(), ...learner };
      await super.load();
      await this.replaceAll(
        createLearner(this.services.course, options, this.services.getTime()),
        null
      );
      if (account) {
        await seedAccount(this.server, { ...this.services, progressRepository: this }, account);
      }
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
  const server = new FakeServer(services.getTime);
  const scenarioServices = {
    ...services,
    api: scenario.account ? server.createClient() : services.api,
    responseCache: new ResponseCache(new FakeKeyValueStore()),
    tokenStore: new FakeTokenStore(),
  };
  return {
    ...scenarioServices,
    progressRepository: new ScenarioRepository(scenario, scenarioServices, server),
  };
}
