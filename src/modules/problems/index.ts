export { ProblemBanners } from './components/problem-banners.component';
export { ReportProblem } from './components/report-problem.component';
