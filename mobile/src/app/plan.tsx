export { PlanScreen as default } from '../screens/plan/plan-screen';
