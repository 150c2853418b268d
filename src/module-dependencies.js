// The modules that each module may import, through their index.ts. The linter refuses a cycle.
export default {};
