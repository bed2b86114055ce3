import {
  buildCheck,
  buildCondition,
  buildDate,
  buildNotes,
  buildNumber,
  buildSelect,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const WATER_MANAGEMENT_TEMPLATES = [
  {
    name: "Monthly water temperatures",
    discipline: "water_management",
    frequency_days: FREQUENCY_DAYS.monthly,
    allow_all_checks_pass: true,
    source: "ACoP L8 and HSG274. In healthcare, raise the hot outlet limit to 55 °C.",
    fields: [
      buildSelect("asset_kind", "Outlet or vessel", [
        "Hot and cold outlet",
        "Hot outlet",
        "Cold outlet",
        "Mixing valve",
        "Calorifier",
      ]),
      buildNumber("hot_temperature", "Hot water within 1 minute", {
        unit: "°C",
        min: "50",
        ...buildCondition("asset_kind", "Hot and cold outlet", "Hot outlet"),
      }),
      buildNumber("cold_temperature", "Cold water within 2 minutes", {
        unit: "°C",
        max: "19.9",
        ...buildCondition("asset_kind", "Hot and cold outlet", "Cold outlet"),
      }),
      buildNumber("valve_supply_temperature", "Hot supply to the valve", {
        unit: "°C",
        min: "50",
        ...buildCondition("asset_kind", "Mixing valve"),
      }),
      buildNumber("mixed_temperature", "Mixed water at the outlet", {
        unit: "°C",
        ...buildCondition("asset_kind", "Mixing valve"),
      }),
      buildNumber("flow_temperature", "Flow", {
        unit: "°C",
        min: "60",
        ...buildCondition("asset_kind", "Calorifier"),
      }),
      buildNumber("return_temperature", "Return", {
        unit: "°C",
        min: "50",
        ...buildCondition("asset_kind", "Calorifier"),
      }),
      buildCheck("clean", "Free of scale and leaks"),
      buildCheck("flushed", "Flushed, if little used"),
      buildText("thermometer", "Thermometer ID", OPTIONAL),
      buildDate("calibration_date", "Thermometer last calibrated", OPTIONAL),
      buildNotes(),
    ],
  },
];
