import {ApiError} from '../errors.js';

export const MAILED_CODE_MINUTES = 30;
const SMTP_TIMEOUT_MS = 10_000;

// Model-written, like the app's other translations.
const LETTERS = {
  en: {
    subject: 'Your password reset code',
    lead: `Enter this code in the app within ${MAILED_CODE_MINUTES} minutes to choose a new password:`,
    close: "If you didn't ask for it, ignore this message.",
  },
  es: {
    subject: 'Tu código para restablecer la contraseña',
    lead: `Escribe este código en la aplicación en los próximos ${MAILED_CODE_MINUTES} minutos para elegir una contraseña nueva:`,
    close: 'Si no lo pediste, ignora este mensaje.',
  },
  pt: {
    subject: 'Seu código para redefinir a senha',
    lead: `Digite este código no aplicativo em até ${MAILED_CODE_MINUTES} minutos para escolher uma nova senha:`,
    close: 'Se você não o pediu, ignore esta mensagem.',
  },
  tl: {
    subject: 'Ang iyong code para i-reset ang password',
    lead: `Ilagay ang code na ito sa app sa loob ng ${MAILED_CODE_MINUTES} minuto para pumili ng bagong password:`,
    close: 'Kung hindi mo ito hiniling, huwag pansinin ang mensaheng ito.',
  },
  ko: {
    subject: '비밀번호 재설정 코드',
    lead: `새 비밀번호를 정하려면 ${MAILED_CODE_MINUTES}분 안에 앱에 이 코드를 입력하세요.`,
    close: '요청하신 적이 없다면 이 메일을 무시하세요.',
  },
  'zh-Hans': {
    subject: '你的密码重置验证码',
    lead: `请在${MAILED_CODE_MINUTES}分钟内在应用中输入此验证码，以设置新密码：`,
    close: '如果这不是你的请求，请忽略此邮件。',
  },
  'zh-Hant': {
    subject: '你的密碼重設驗證碼',
    lead: `請在${MAILED_CODE_MINUTES}分鐘內在應用程式中輸入此驗證碼，以設定新密碼：`,
    close: '如果這不是你的請求，請忽略此郵件。',
  },
};

export async function mailResetCode(settings, {email, language, code}) {
  const {subject, lead, close} = LETTERS[language];
  const {createTransport} = await import('nodemailer');
  try {
    await createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({
      from: settings.MAIL_FROM,
      to: {address: email},
      subject: `Bible Reading Prayer: ${subject}`,
      text: [lead, code, close].join('\n\n'),
    });
  } catch (cause) {
    const message = "The code couldn't be mailed. Try again later.";
    throw Object.assign(new ApiError(503, 'mail_failed', message), {cause});
  }
}
