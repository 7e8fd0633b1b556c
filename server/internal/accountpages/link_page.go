package accountpages

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/account"
)

// linkPage is the page behind an e-mailed link. Only its POST uses the token up, because mail
// scanners open links before the recipient does.
type linkPage struct {
	accounts                         *account.Service
	purpose                          account.Purpose
	title, introduction, submitLabel text
	successTitle, successMessage     text
}

func listLinkPages(accounts *account.Service) []linkPage {
	return []linkPage{
		{
			accounts:     accounts,
			purpose:      account.PurposeConfirmation,
			title:        text{"Nog één stap", "One more step"},
			introduction: text{"Bevestig dat dit jouw e-mailadres is. Daarna kun je inloggen.", "Confirm that this is your e-mail address. Then you can sign in."},
			submitLabel:  text{"E-mailadres bevestigen", "Confirm e-mail address"},
			successTitle: text{"Je account is klaar", "Your account is ready"},
			successMessage: text{
				"Log in met je e-mailadres en wachtwoord, hier of in de app op je telefoon.",
				"Sign in with your e-mail address and password, here or in the app on your phone."},
		},
		{
			accounts:     accounts,
			purpose:      account.PurposeInvitation,
			title:        text{"Je bent uitgenodigd", "You are invited"},
			introduction: text{"Kies een wachtwoord om je werklijst te bekijken.", "Choose a password to see your work list."},
			submitLabel:  text{"Uitnodiging accepteren", "Accept invitation"},
			successTitle: text{"Welkom bij het team", "Welcome to the team"},
			successMessage: text{
				"Log in de Zeemplan-app op je telefoon in, of ga hier verder.",
				"Sign in to the Zeemplan app on your phone, or continue here."},
		},
		{
			accounts:       accounts,
			purpose:        account.PurposePasswordReset,
			title:          text{"Nieuw wachtwoord", "New password"},
			introduction:   text{"Na het opslaan word je op al je apparaten uitgelogd.", "Saving signs you out on all your devices."},
			submitLabel:    text{"Wachtwoord opslaan", "Save password"},
			successTitle:   text{"Je wachtwoord is gewijzigd", "Your password has changed"},
			successMessage: text{"Log opnieuw in met je nieuwe wachtwoord.", "Sign in again with your new password."},
		},
	}
}

func (p linkPage) show(c *echo.Context) error {
	form, err := p.buildForm(c)
	if err != nil {
		return err
	}
	return renderPage(c, http.StatusOK, form)
}

func (p linkPage) submit(c *echo.Context) error {
	form, err := p.buildForm(c)
	if err != nil {
		return err
	}
	if err := p.redeemToken(c); err != nil {
		return renderRejectedForm(c, form, err)
	}
	return renderPage(c, http.StatusOK, page{
		Symbol: "success", Title: p.successTitle, Introduction: p.successMessage,
		Action: &link{appPath, text{"Zeemplan openen", "Open Zeemplan"}},
	})
}

func (p linkPage) redeemToken(c *echo.Context) error {
	ctx, token := c.Request().Context(), c.QueryParam("token")
	if p.purpose == account.PurposeConfirmation {
		return p.accounts.ConfirmEmail(ctx, token)
	}
	return p.accounts.SetPassword(ctx, p.purpose, token, readField(c, "password"))
}

func (p linkPage) buildForm(c *echo.Context) (page, error) {
	owner, err := p.accounts.FindLinkOwner(c.Request().Context(), p.purpose, c.QueryParam("token"))
	// A password manager stores the new password under this field's value.
	ownEmailField := emailField
	ownEmailField.Value, ownEmailField.IsReadOnly = owner.Email, true
	fields := []field{ownEmailField}
	if p.purpose != account.PurposeConfirmation {
		fields = append(fields, passwordField)
	}
	return page{Title: p.title, Subject: owner.CompanyName, Introduction: p.introduction, Fields: fields, Submit: p.submitLabel}, err
}
