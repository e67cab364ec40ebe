@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../mobile/assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../mobile/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../mobile/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../mobile/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../../mobile/assets/fonts/SpaceGrotesk-Bold.ttf');
}
