@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen keeps its layout. With none, its list would measure rows as 0 high and load them all. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
