import { SECOND } from "@tribal-news/contract";
import type { FastifyBaseLogger } from "fastify";
import { forLog } from "./logging";

const TIME_TO_FINISH = 3 * SECOND;

interface Job {
  name: string;
  interval: number;
  work: () => Promise<unknown>;
  running?: Promise<void>;
  timer?: NodeJS.Timeout;
}

/** Repeating background work. Several servers may run a job at once, so each must be safe to repeat. */
export class Jobs {
  #jobs: Job[] = [];
  /** Long work looks at this between steps, so that it does not hold up a shutdown. */
  isStopping = false;
  #clock = new AbortController();
  /** Fires a moment into a shutdown. Work that is waiting on another machine then gives up. */
  readonly outOfTime = this.#clock.signal;

  constructor(private readonly log: FastifyBaseLogger) {}

  every(interval: number, name: string, work: () => Promise<unknown>): void {
    this.#jobs.push({ name, interval, work });
  }

  start(): void {
    for (const job of this.#jobs) {
      void this.#run(job);
      job.timer = setInterval(() => void this.#run(job), job.interval);
    }
  }

  /** Runs every job once from its beginning, in order. */
  async runAll(): Promise<void> {
    for (const job of this.#jobs) {
      await job.running;
      await this.#run(job);
    }
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    setTimeout(() => this.#clock.abort(), TIME_TO_FINISH).unref();
    for (const job of this.#jobs) clearInterval(job.timer);
    await Promise.all(this.#jobs.map((job) => job.running));
  }

  #run(job: Job): Promise<void> {
    return (job.running ??= job
      .work()
      .then(
        () => {},
        (error: Error) => this.log.error({ job: job.name, ...forLog(error) }, "job failed"),
      )
      .finally(() => (job.running = undefined)));
  }
}
