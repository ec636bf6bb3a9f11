export * from "./blackjack";
export * from "./cards";
export * from "./core";
export * from "./poker";
export * from "./progress";
export * from "./roulette";
export * from "./series";
