package accountpages

import (
	"net/http"

	"github.com/labstack/echo/v5"
)

func (handlers) showForgotPassword(c *echo.Context) error {
	return renderPage(c, http.StatusOK, buildForgotPasswordForm())
}

func (h handlers) submitForgotPassword(c *echo.Context) error {
	email := readField(c, "email")
	if err := h.accounts.RequestPasswordReset(c.Request().Context(), email); err != nil {
		return renderRejectedForm(c, buildForgotPasswordForm(), err)
	}
	return renderPage(c, http.StatusOK, page{
		Symbol:  "mail",
		Title:   text{"Kijk in je mailbox", "Check your mailbox"},
		Subject: email,
		Introduction: text{
			"Als dit e-mailadres een account heeft, ontvang je een link om een wachtwoord te kiezen.",
			"If this e-mail address has an account, you will receive a link to choose a password."},
		Links: []link{signInLink},
	})
}

func buildForgotPasswordForm() page {
	return page{
		Title:        text{"Wachtwoord vergeten?", "Forgot your password?"},
		Introduction: text{"We sturen je een link waarmee je een nieuw wachtwoord kiest.", "We will send you a link to choose a new password."},
		Fields:       []field{emailField},
		Submit:       text{"Link versturen", "Send link"},
		Links:        []link{signInLink},
	}
}
