package accountpages

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/account"
	"zeemplan/server/internal/apperror"
)

var textByReason = map[string]text{
	"required":      {"Vul dit veld in.", "Fill in this field."},
	"too_long":      {"Deze tekst is te lang.", "This text is too long."},
	"invalid_email": {"Vul een geldig e-mailadres in.", "Enter a valid e-mail address."},
	"email_in_use": {
		"Er is al een account met dit e-mailadres. Log in, of kies een nieuw wachtwoord.",
		"This e-mail address already has an account. Sign in, or choose a new password."},
	"password_too_short": {
		fmt.Sprintf("Dit wachtwoord is te kort. Gebruik minstens %d tekens.", account.MinPasswordLength),
		fmt.Sprintf("This password is too short. Use at least %d characters.", account.MinPasswordLength)},
	"password_too_long": {"Dit wachtwoord is te lang. Gebruik hooguit 72 tekens.", "This password is too long. Use at most 72 characters."},
}

// renderRejectedForm shows form again with the typed values, passwords aside, and the field errors
// of err. It returns any other error.
func renderRejectedForm(c *echo.Context, form page, err error) error {
	rejection, ok := errors.AsType[*apperror.Error](err)
	if !ok || len(rejection.Fields) == 0 {
		return err
	}
	for index := range form.Fields {
		input := &form.Fields[index]
		if input.Type != "password" && !input.IsReadOnly {
			input.Value = readField(c, input.Name)
		}
		for _, fieldError := range rejection.Fields {
			if fieldError.Field == input.Name {
				input.Error = textByReason[fieldError.Reason]
			}
		}
	}
	return renderPage(c, rejection.Status, form)
}

// renderErrors answers a failure with a page instead of the API's JSON.
func renderErrors(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		err := next(c)
		if err == nil {
			return nil
		}
		status := echo.StatusCode(err)
		if status == 0 || status >= http.StatusInternalServerError {
			status = http.StatusInternalServerError
			c.Logger().Error("page failed", "route", c.Path(), "error", err)
		}
		return renderPage(c, status, buildErrorPage(status))
	}
}

func buildErrorPage(status int) page {
	content := page{Symbol: "warning", Links: []link{signInLink}}
	switch status {
	case account.ErrInvalidLink.Status:
		content.Title = text{"Deze link werkt niet meer", "This link no longer works"}
		content.Introduction = text{
			"De link is al gebruikt, verlopen of vervangen door een nieuwere. Heb je hem al gebruikt? Dan kun je inloggen.",
			"The link was already used, has expired or was replaced by a newer one. If you have used it, you can sign in."}
		content.Action = &link{forgotPasswordPath, text{"Nieuwe link aanvragen", "Request a new link"}}
	case http.StatusTooManyRequests:
		content.Title = text{"Te veel pogingen", "Too many attempts"}
		content.Introduction = text{"Probeer het over een kwartier opnieuw.", "Try again in 15 minutes."}
	case http.StatusForbidden:
		content.Title = text{"Dit formulier is verlopen", "This form has expired"}
		content.Introduction = text{"Ga terug, vernieuw de pagina en probeer het opnieuw.", "Go back, reload the page and try again."}
	default:
		content.Title = text{"Er ging iets mis", "Something went wrong"}
		content.Introduction = text{"Er is niets opgeslagen. Ga terug en probeer het opnieuw.", "Nothing was saved. Go back and try again."}
	}
	return content
}
