import { findFinishedItem } from "@/utils/player/reducer";
import { applyActions, buildSession } from "@test/player-session";

const HOLD_ITEM = { sets: 2, reps: 2, holdSec: 10 };
const SINGLE_SET_ITEM = { sets: 1 };

// The first hold runs from 5 s to 15 s.
const holdingSession = applyActions(
  buildSession([HOLD_ITEM]),
  ["start", 0],
  ["tick", 5000]
);

describe("a new session", () => {
  it("starts at the first item that is not completed", () => {
    expect(buildSession([{ isCompleted: true }, {}]).itemIndex).toBe(1);
  });

  it("starts at the requested item", () => {
    expect(buildSession([{}, {}, {}], "item-2").itemIndex).toBe(2);
  });

  it("waits for Start before a hold", () => {
    expect(buildSession([HOLD_ITEM])).toMatchObject({
      phase: "ready",
      countdown: null,
    });
  });
});

describe("an exercise with a hold", () => {
  it("returns the same session for a tick before the countdown ends", () => {
    expect(applyActions(holdingSession, ["tick", 14_999])).toBe(holdingSession);
  });

  it("relaxes between repetitions", () => {
    expect(applyActions(holdingSession, ["tick", 15_000])).toMatchObject({
      phase: "relax",
      repIndex: 1,
    });
  });

  it("does not drift when a tick is late", () => {
    expect(
      applyActions(holdingSession, ["tick", 15_900]).countdown.endsAt
    ).toBe(18_000);
  });

  it("rests after the last repetition of a set", () => {
    const session = applyActions(
      holdingSession,
      ["tick", 15_000],
      ["tick", 18_000],
      ["tick", 28_000]
    );

    expect(session).toMatchObject({
      phase: "rest",
      repIndex: 0,
      items: [{ finishedSetCount: 1 }],
    });
  });

  it("ignores finishSet", () => {
    expect(applyActions(holdingSession, ["finishSet", 6000])).toBe(
      holdingSession
    );
  });
});

describe("an exercise without a hold", () => {
  const restingSession = applyActions(buildSession([{ sets: 2 }, {}]), [
    "finishSet",
  ]);

  it("counts a set with one tap", () => {
    expect(restingSession.items[0].finishedSetCount).toBe(1);
  });

  it("counts no second set during the rest", () => {
    expect(applyActions(restingSession, ["finishSet", 100])).toBe(
      restingSession
    );
  });

  it.each([
    ["ends", ["tick", 20_000]],
    ["is skipped", ["skipRest", 1000]],
  ])("waits for the next tap when the rest %s", (_description, action) => {
    expect(applyActions(restingSession, action)).toMatchObject({
      phase: "reps",
      countdown: null,
    });
  });

  it("moves to the next item after the last set", () => {
    expect(
      applyActions(restingSession, ["skipRest"], ["finishSet"]).itemIndex
    ).toBe(1);
  });

  it("counts no set of the next item on a double tap", () => {
    const session = applyActions(buildSession([SINGLE_SET_ITEM, {}]), [
      "finishSet",
      30_000,
    ]);

    expect(applyActions(session, ["finishSet", 30_300])).toBe(session);
  });

  it("switches sides after the sets of the first side", () => {
    const session = buildSession([{ sets: 1, side: "both" }]);

    expect(applyActions(session, ["finishSet"]).phase).toBe("switchSides");
  });
});

describe("pausing", () => {
  const pausedSession = applyActions(holdingSession, ["pause", 9000]);

  it("stops the countdown", () => {
    expect(applyActions(pausedSession, ["tick", 15_000])).toBe(pausedSession);
  });

  it("resumes with the time that was left", () => {
    expect(
      applyActions(pausedSession, ["resume", 60_000]).countdown.endsAt
    ).toBe(66_000);
  });

  it.each([
    ["a restart", ["interrupt", 9000]],
    ["a suspension without notice", ["tick", 600_000]],
    ["the clock is set back", ["tick", -600_000]],
  ])("repeats the whole hold after %s", (_description, action) => {
    expect(applyActions(holdingSession, action)).toMatchObject({
      phase: "hold",
      repIndex: 0,
      countdown: { status: "paused", remainingMs: 10_000 },
    });
  });
});

describe("back", () => {
  it("restarts a set that is in progress", () => {
    const session = applyActions(holdingSession, ["tick", 15_000], ["back"]);

    expect(session).toMatchObject({ phase: "ready", repIndex: 0 });
  });

  it("undoes a set that was just counted", () => {
    const session = applyActions(buildSession([{}]), ["finishSet"], ["back"]);

    expect(session).toMatchObject({
      phase: "reps",
      items: [{ finishedSetCount: 0 }],
    });
  });

  it("returns to a skipped item with its finished sets", () => {
    const session = applyActions(
      buildSession([{}, {}]),
      ["finishSet"],
      ["skip"],
      ["back"]
    );

    expect(session).toMatchObject({
      itemIndex: 0,
      items: [{ finishedSetCount: 1 }, {}],
    });
  });

  it("does nothing before the first set", () => {
    const session = buildSession([{}]);

    expect(applyActions(session, ["back"])).toBe(session);
  });
});

describe("skip", () => {
  it("passes over completed items", () => {
    const session = buildSession([{}, { isCompleted: true }, {}]);

    expect(applyActions(session, ["skip"]).itemIndex).toBe(2);
  });

  it("finishes the session at the last item", () => {
    expect(applyActions(buildSession([{}]), ["skip"]).phase).toBe("finished");
  });
});

describe("rounds", () => {
  const session = buildSession([SINGLE_SET_ITEM, SINGLE_SET_ITEM]);

  it("finishes a round with the last set", () => {
    expect(
      findFinishedItem(session, applyActions(session, ["finishSet"])).id
    ).toBe("item-0");
  });

  it("finishes no round for a skipped item", () => {
    expect(
      findFinishedItem(session, applyActions(session, ["skip"]))
    ).toBeUndefined();
  });

  it("finishes no second round when the last set is repeated", () => {
    const repeatingSession = applyActions(session, ["finishSet"], ["back"]);

    const nextSession = applyActions(repeatingSession, ["finishSet"]);

    expect(findFinishedItem(repeatingSession, nextSession)).toBeUndefined();
  });
});
