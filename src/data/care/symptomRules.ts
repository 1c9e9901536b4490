import type { SymptomId } from '../../types/care';
import type { Method, Status } from '../../types/compost';
import type { DiagnosisId } from './diagnosisText';

/** Facts that select between causes. The first one that holds is used. */
export const EVIDENCE_KINDS = [
  'overheated',
  'warm',
  'atLeastInRange',
  'nearFreezing',
  'wet',
  'dry',
  'filling',
  'damp',
] as const;
export type Evidence = (typeof EVIDENCE_KINDS)[number];

export interface SymptomRule {
  /** The project's minimum status until resolved. `ok` is a normal sign. */
  severity: Status;
  causes: { default: DiagnosisId } & Partial<Record<Evidence, DiagnosisId>>;
}

export type SymptomRules = Partial<Record<SymptomId, SymptomRule>>;

/** Shared with the methods and phases that are never turned. */
const COMMON_RULES: SymptomRules = {
  ants: {
    severity: 'attention',
    causes: {
      default: 'antsDry',
      dry: 'antsDry',
      damp: 'antsFood',
      wet: 'antsFood',
    },
  },
  whiteMould: { severity: 'ok', causes: { default: 'pileWhiteMould' } },
};

const SMOKE_RULE: SymptomRule = {
  severity: 'problem',
  causes: { default: 'pileSmoke' },
};

const TURNED_METHOD_RULES: SymptomRules = {
  ...COMMON_RULES,
  rottenSmell: {
    severity: 'problem',
    causes: {
      default: 'pileRottenWet',
      wet: 'pileRottenWet',
      damp: 'pileRottenCompacted',
      dry: 'pileRottenCompacted',
    },
  },
  ammoniaSmell: { severity: 'attention', causes: { default: 'pileAmmonia' } },
  flies: { severity: 'attention', causes: { default: 'pileFlies' } },
  animals: { severity: 'attention', causes: { default: 'pileAnimals' } },
  clumps: {
    severity: 'attention',
    causes: { default: 'pileClumpsMatted', wet: 'pileClumpsWet' },
  },
  standingLiquid: { severity: 'attention', causes: { default: 'pileLiquid' } },
};

const STALLED_PILE_CAUSES = {
  atLeastInRange: 'pileActiveCore',
  dry: 'pileStalledDry',
  wet: 'pileStalledWet',
  damp: 'pileStalledLowNitrogen',
} as const;

/** By method for an active project, and by phase afterwards. */
export const SYMPTOM_RULES: Record<
  Method | 'curing' | 'soilIntegration' | 'finished',
  SymptomRules
> = {
  hot: {
    ...TURNED_METHOD_RULES,
    noChange: {
      severity: 'attention',
      causes: { default: 'pileStalledSmall', ...STALLED_PILE_CAUSES },
    },
    smoke: SMOKE_RULE,
  },
  cold: {
    ...TURNED_METHOD_RULES,
    noChange: { severity: 'ok', causes: { default: 'coldSlow' } },
  },
  tumbler: {
    ...TURNED_METHOD_RULES,
    noChange: {
      severity: 'attention',
      causes: {
        default: 'tumblerStalledSmall',
        filling: 'tumblerStalledFilling',
        ...STALLED_PILE_CAUSES,
      },
    },
  },
  vermi: {
    ...COMMON_RULES,
    rottenSmell: {
      severity: 'problem',
      causes: { default: 'vermiRottenOverfed', wet: 'vermiRottenWet' },
    },
    flies: { severity: 'attention', causes: { default: 'vermiFlies' } },
    whiteMould: { severity: 'ok', causes: { default: 'vermiWhiteMould' } },
    wormsLeaving: {
      severity: 'problem',
      causes: {
        default: 'wormsLeavingWet',
        wet: 'wormsLeavingWet',
        dry: 'wormsLeavingDry',
        warm: 'wormsLeavingWarm',
        nearFreezing: 'wormsLeavingCool',
      },
    },
    wormsDying: {
      severity: 'problem',
      causes: {
        default: 'wormsDyingAcidic',
        overheated: 'wormsDyingWarm',
        nearFreezing: 'wormsDyingCool',
        wet: 'wormsDyingWet',
        dry: 'wormsDyingDry',
      },
    },
    standingLiquid: {
      severity: 'attention',
      causes: { default: 'vermiLiquid' },
    },
  },
  bokashi: {
    rottenSmell: { severity: 'problem', causes: { default: 'bokashiRotten' } },
    pickledSmell: {
      severity: 'ok',
      causes: { default: 'bokashiPickledSmell' },
    },
    flies: { severity: 'attention', causes: { default: 'bokashiFlies' } },
    whiteMould: { severity: 'ok', causes: { default: 'bokashiWhiteMould' } },
    darkMould: { severity: 'problem', causes: { default: 'bokashiDarkMould' } },
    standingLiquid: {
      severity: 'attention',
      causes: { default: 'bokashiLiquid' },
    },
    noChange: { severity: 'ok', causes: { default: 'bokashiUnchanged' } },
  },
  johnsonSu: {
    ...COMMON_RULES,
    rottenSmell: {
      severity: 'problem',
      causes: { default: 'johnsonSuRottenBlocked', wet: 'johnsonSuRottenWet' },
    },
    standingLiquid: {
      severity: 'attention',
      causes: { default: 'restingLiquid' },
    },
    noChange: { severity: 'ok', causes: { default: 'johnsonSuSlow' } },
  },
  curing: {
    ...COMMON_RULES,
    rottenSmell: {
      severity: 'problem',
      causes: { default: 'curingRottenAirless', wet: 'curingRottenWet' },
    },
    ammoniaSmell: {
      severity: 'attention',
      causes: { default: 'curingAmmonia' },
    },
    standingLiquid: {
      severity: 'attention',
      causes: { default: 'restingLiquid' },
    },
    noChange: { severity: 'ok', causes: { default: 'curingSlow' } },
    smoke: SMOKE_RULE,
  },
  soilIntegration: {
    rottenSmell: { severity: 'problem', causes: { default: 'soilRotten' } },
    darkMould: { severity: 'problem', causes: { default: 'soilDarkMould' } },
    pickledSmell: { severity: 'ok', causes: { default: 'soilSourSmell' } },
    animals: { severity: 'attention', causes: { default: 'soilAnimals' } },
    whiteMould: COMMON_RULES.whiteMould,
    noChange: { severity: 'ok', causes: { default: 'soilSlow' } },
  },
  finished: {},
};
