package account

import (
	"net/url"
	"strings"
	"time"

	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

type emailText struct{ subject, body string }

// linkEmail describes the e-mail of one Purpose. Its texts state the lifetime. Only the invitation
// holds names, because anyone can have the other two sent to any address.
type linkEmail struct {
	path     string
	lifetime time.Duration
	texts    map[contract.Language]emailText
}

var linkEmails = map[Purpose]linkEmail{
	PurposeConfirmation: {path: "/confirm-email", lifetime: 48 * time.Hour, texts: map[contract.Language]emailText{
		contract.LanguageNL: {"Bevestig je e-mailadres voor Zeemplan",
			"Welkom bij Zeemplan!\n\nBevestig je e-mailadres om je account te activeren:\n\n{link}\n\n" +
				"De link is 48 uur geldig. Heb je geen account aangemaakt? Dan kun je deze e-mail negeren."},
		contract.LanguageEN: {"Confirm your e-mail address for Zeemplan",
			"Welcome to Zeemplan!\n\nConfirm your e-mail address to activate your account:\n\n{link}\n\n" +
				"The link is valid for 48 hours. If you did not create an account, you can ignore this e-mail."},
	}},
	PurposeInvitation: {path: "/invitation", lifetime: 7 * 24 * time.Hour, texts: map[contract.Language]emailText{
		contract.LanguageNL: {"{company} nodigt je uit voor Zeemplan",
			"Hallo {name},\n\n{company} plant het werk met Zeemplan. Kies een wachtwoord, dan kun je inloggen en je werklijst bekijken:\n\n{link}\n\n" +
				"De link is 7 dagen geldig."},
		contract.LanguageEN: {"{company} invites you to Zeemplan",
			"Hello {name},\n\n{company} plans its work with Zeemplan. Choose a password to sign in and see your work list:\n\n{link}\n\n" +
				"The link is valid for 7 days."},
	}},
	PurposePasswordReset: {path: "/reset-password", lifetime: time.Hour, texts: map[contract.Language]emailText{
		contract.LanguageNL: {"Kies een nieuw wachtwoord voor Zeemplan",
			"Hallo,\n\nVia deze link kies je een nieuw wachtwoord:\n\n{link}\n\n" +
				"De link is 1 uur geldig. Heb je dit niet aangevraagd? Dan blijft je wachtwoord zoals het is."},
		contract.LanguageEN: {"Choose a new password for Zeemplan",
			"Hello,\n\nUse this link to choose a new password:\n\n{link}\n\n" +
				"The link is valid for 1 hour. If you did not ask for it, your password stays as it is."},
	}},
}

// GetPath returns the path of the page that a link with this purpose opens.
func (p Purpose) GetPath() string { return linkEmails[p].path }

func (s *Service) enqueueLinkEmail(tx *gorm.DB, user model.User, purpose Purpose, token string) error {
	company, err := model.FindCompany(tx, user.CompanyID)
	if err != nil {
		return err
	}
	link := s.publicURL + purpose.GetPath() + "?" + url.Values{"lang": {string(user.Language)}, "token": {token}}.Encode()
	placeholders := strings.NewReplacer("{name}", user.Name, "{company}", company.Name, "{link}", link)
	text := linkEmails[purpose].texts[user.Language]
	_, err = outbox.Enqueue(tx, outbox.Message{
		CompanyID:        user.CompanyID,
		DeduplicationKey: string(purpose) + ":" + database.NewID().String(),
		Channel:          contract.ChannelEmail,
		Recipient:        user.Email,
		SenderName:       "Zeemplan",
		Subject:          placeholders.Replace(text.subject),
		Body:             placeholders.Replace(text.body) + "\n\nZeemplan\n",
		ContainsSecret:   true,
	})
	return err
}
