export { AccountMenu } from './components/account-menu.component';
export { SignInAgain, SignInScreen } from './screens/sign-in/sign-in.screen';
