import { Lanes } from './lanes';

/** Works on one item at once. Items that arrive meanwhile are worked on together, right after. */
export class Batcher<Item, Result = void> {
  readonly #lane = new Lanes<Result>();
  readonly #waiting: Item[] = [];

  constructor(private readonly work: (items: Item[]) => Promise<Result>) {}

  /** Gives the result of a run that began after this call, and had the item. */
  add(item: Item): Promise<Result> {
    this.#waiting.push(item);
    return this.#lane.run('', () => this.work(this.#waiting.splice(0)));
  }
}
