<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Dogear sign-in code</title>
  </head>
  {# Tables and inline styles, which every mail client supports. #}
  <body style="margin: 0; background: #FBF7F1; color: #211814; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 20px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; background: #FFFFFF; border-radius: 20px">
            <tr>
              <td style="padding: 32px 28px; font-size: 16px; line-height: 24px">
                <p style="margin: 0 0 24px; color: #B4471F; font: bold 22px Georgia, serif">Dogear</p>
                <h1 style="margin: 0 0 8px; font: bold 26px/31px Georgia, serif">Your sign-in code</h1>
                <p style="margin: 0">Enter it in the app within {{ lifetime_minutes }} minutes. It works once.</p>
                <p style="margin: 24px 0; padding: 20px 0; background: #FBF7F1; border-radius: 14px; font-size: 34px; font-weight: bold; line-height: 40px; letter-spacing: 8px; text-align: center">{{ code }}</p>
                <p style="margin: 0; color: #6B5F57; font-size: 13px; line-height: 18px">If you didn't ask for this code, you can ignore this email. Nobody can sign in without it.</p>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
