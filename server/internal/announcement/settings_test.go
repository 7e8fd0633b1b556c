package announcement_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestSettings_UneditedTemplatesFollowTheCompanysLanguage(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *contract.MessageSettings) { settings.AnnounceSMS = false }).RequireSuccess()

	f.Admin.Patch("/company", testserver.JSON{"language": "en"}).RequireSuccess()

	assert.Equal(t, "We are coming on {date}", f.getSettings().Templates.Announcement.EmailSubject)
}

func TestUpdateSettings_NamesEachInvalidField(t *testing.T) {
	f := newFixture(t)

	response := f.updateSettings(func(settings *contract.MessageSettings) {
		settings.Templates.Moved.SMSBody = "Tot {datum}"
		settings.Templates.Cancelled.EmailSubject = " "
	})

	response.RequireFieldError("templates.moved.smsBody", "unknown_placeholder")
	response.RequireFieldError("templates.cancelled.emailSubject", "required")
}

func TestPreview_CountsPartsAfterFillingPlaceholders(t *testing.T) {
	f := newFixture(t)

	preview := testserver.Decode[contract.MessagePreview](
		f.Admin.Post("/message-settings/preview", contract.MessageTexts{SMSBody: strings.Repeat("a", 150) + "{date}"}))

	assert.Equal(t, 2, preview.SMSPartCount)
}

func TestTestMessage_GoesToTheCaller(t *testing.T) {
	f := newFixture(t)
	texts := contract.MessageTexts{EmailSubject: "Week {week}", EmailBody: "Beste {relation}"}

	f.Admin.Post("/message-settings/test", testserver.JSON{"channel": "email", "texts": texts}).RequireSuccess()

	messages := f.server.DeliverMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, f.Seed.Admin.Email, messages[0].To)
	assert.Equal(t, "Beste Fam. Jansen", messages[0].Body)
}

func TestTestMessage_RejectsAForeignNumber(t *testing.T) {
	f := newFixture(t)

	response := f.Admin.Post("/message-settings/test",
		testserver.JSON{"channel": "sms", "texts": contract.MessageTexts{SMSBody: "Test"}, "phone": "+4915123456789"})

	response.RequireFieldError("phone", "unsupported_number")
}
