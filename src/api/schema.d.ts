// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Health
     * @description Answer 503 without PostgreSQL. Without Redis the API still serves reads and edits.
     */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Code
     * @description Email a 6-digit code. The reply is the same whether or not the account exists.
     */
    post: operations['request_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Code */
    post: operations['verify_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profile': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Profile */
    get: operations['get_profile'];
    /**
     * Save Profile
     * @description Finish onboarding.
     */
    put: operations['save_profile'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Profile */
    patch: operations['update_profile'];
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete User
     * @description Delete the user with all their data, and revoke every bank link.
     */
    delete: operations['delete_user'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/institutions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Institutions */
    get: operations['list_institutions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/link-sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Link Session */
    post: operations['create_link_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Connection
     * @description Complete a link session and start the first sync.
     */
    post: operations['create_connection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Refresh Connections
     * @description Start a sync of every connection that is neither syncing nor waiting for Reconnect.
     */
    post: operations['refresh_connections'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/{connection_id}/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Refresh Connection
     * @description Start a sync, unless the connection is syncing or waiting for Reconnect.
     */
    post: operations['refresh_connection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/{connection_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete Connection
     * @description Delete the connection with its accounts and transactions, and revoke its consent.
     *
     *     Transactions from statements stay, in imported accounts.
     */
    delete: operations['delete_connection'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/accounts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Accounts */
    get: operations['list_accounts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/accounts/{account_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete Imported Account
     * @description Delete an imported account with its transactions.
     */
    delete: operations['delete_imported_account'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/accounts/{account_id}/merge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Merge Account
     * @description Merge an imported account into the connected account that is the same real account.
     */
    post: operations['merge_account'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/accounts/{account_id}/merge-notice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Dismiss Merge Notice
     * @description Clear the account's `merged_account_name`.
     */
    delete: operations['dismiss_merge_notice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/statements/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Preview Statement
     * @description Return the next choice that the owner must make, or the summary. Nothing is stored.
     */
    post: operations['preview_statement'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/statements/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Import Statement
     * @description Store the statement in one database transaction. Repeating the request is safe.
     */
    post: operations['import_statement'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/transactions/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Transactions */
    get: operations['export_transactions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/transactions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Transactions
     * @description Newest first.
     */
    get: operations['list_transactions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Review Queue */
    get: operations['get_review_queue'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/transactions/edits': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Edit Transactions
     * @description Apply one edit to many rows. Missing rows are skipped; 404 when every row is missing.
     */
    post: operations['edit_transactions'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/transactions/{transaction_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Transaction */
    get: operations['get_transaction'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Edit Transaction */
    patch: operations['edit_transaction'];
    trace?: never;
  };
  '/categories': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Categories */
    get: operations['list_categories'];
    put?: never;
    /** Create Category */
    post: operations['create_category'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/categories/usage': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Category Usage */
    get: operations['get_category_usage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/categories/{category_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Category */
    delete: operations['delete_category'];
    options?: never;
    head?: never;
    /** Update Category */
    patch: operations['update_category'];
    trace?: never;
  };
  '/categories/{category_id}/merge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Merge Category
     * @description Merge into another category of the same kind, and return that one.
     */
    post: operations['merge_category'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rules': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Rules */
    get: operations['list_rules'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rules/{rule_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Rule */
    delete: operations['delete_rule'];
    options?: never;
    head?: never;
    /** Update Rule */
    patch: operations['update_rule'];
    trace?: never;
  };
  '/currencies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Currencies
     * @description List the currencies that have exchange rates, and so can be the base currency.
     */
    get: operations['list_currencies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/home': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Home */
    get: operations['get_home'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/runway': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Runway
     * @description The burn window is the profile's `burn_window_months`.
     */
    get: operations['get_runway'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/analysis': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Analysis
     * @description Compare two months, by default the last two complete ones.
     */
    get: operations['get_analysis'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/credit-cards': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Credit Cards */
    get: operations['get_credit_cards'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/planned-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Planned Items */
    get: operations['list_planned_items'];
    put?: never;
    /**
     * Create Planned Item
     * @description Add an item to the what-if. A user can have at most 50.
     */
    post: operations['create_planned_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/planned-items/{item_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Planned Item */
    put: operations['update_planned_item'];
    post?: never;
    /** Delete Planned Item */
    delete: operations['delete_planned_item'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/forecast': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Forecast */
    get: operations['get_forecast'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/recurring-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Recurring Items */
    get: operations['list_recurring_items'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/recurring-items/{item_key}/dismissal': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Dismiss Recurring Item
     * @description Leave the item out of the forecast until it is restored.
     */
    put: operations['dismiss_recurring_item'];
    post?: never;
    /** Restore Recurring Item */
    delete: operations['restore_recurring_item'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AccountList */
    AccountList: {
      /** Connections */
      connections: components['schemas']['ConnectionSummary'][];
      /** Imported Accounts */
      imported_accounts: components['schemas']['AccountSummary'][];
    };
    /** AccountMerge */
    AccountMerge: {
      /**
       * Target Account Id
       * Format: uuid
       * @description A connected account of the same currency and kind.
       */
      target_account_id: string;
    };
    /**
     * AccountStep
     * @description The file is a statement; send `account_id` or `account_type` next.
     */
    AccountStep: {
      /**
       * Step
       * @default account
       * @constant
       */
      step: 'account';
      file_account_type: components['schemas']['AccountType'] | null;
    };
    /** AccountSummary */
    AccountSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Mask */
      mask: string | null;
      type: components['schemas']['AccountType'];
      /** Currency */
      currency: string;
      /**
       * Current Balance
       * @description For a card, positive means owed.
       */
      current_balance: string;
      /** Credit Limit */
      credit_limit: string | null;
      /** Is Closed */
      is_closed: boolean;
      /**
       * Is Unavailable
       * @description The bank refused this account in the last sync.
       */
      is_unavailable: boolean;
      /**
       * Data End Date
       * @description Set for imported and unavailable accounts.
       */
      data_end_date: string | null;
      /** Transaction Count */
      transaction_count: number;
      /**
       * Imported Row Count
       * @description Connected accounts with statements only: the transactions that those hold.
       */
      imported_row_count?: number | null;
      /**
       * Merged Account Name
       * @description An imported account that a sync merged into this one, until dismissed.
       */
      merged_account_name?: string | null;
    };
    /**
     * AccountType
     * @enum {string}
     */
    AccountType: 'checking' | 'savings' | 'credit';
    /** AnalysisReport */
    AnalysisReport: {
      /** Base Currency */
      base_currency: string;
      /** Omitted Currencies */
      omitted_currencies: string[];
      /** Earliest Month */
      earliest_month: string | null;
      /** Current Month */
      current_month: string;
      first_month: components['schemas']['MonthSummary'];
      second_month: components['schemas']['MonthSummary'];
      spend: components['schemas']['FlowComparison'];
      income: components['schemas']['FlowComparison'];
      /** Trend */
      trend: components['schemas']['MonthSummary'][];
      restaurant_costs: components['schemas']['RestaurantCosts'] | null;
    };
    /**
     * BalanceSource
     * @enum {string}
     */
    BalanceSource: 'file' | 'calculated' | 'unchanged' | 'unknown';
    /** BulkEditResult */
    BulkEditResult: {
      /** Created Rules */
      created_rules: components['schemas']['RuleResponse'][];
    };
    /** BulkTransactionEdit */
    BulkTransactionEdit: {
      /**
       * Client Id
       * Format: uuid
       * @description Sending the same id again changes nothing.
       */
      client_id: string;
      /**
       * Updated At
       * Format: date-time
       */
      updated_at: string;
      /** Category Id */
      category_id?: string | null;
      /** Note */
      note?: string | null;
      review_state?: components['schemas']['ReviewState'] | null;
      /** Is Transfer */
      is_transfer?: boolean | null;
      /** Is One Time */
      is_one_time?: boolean | null;
      /**
       * Restore Automatic Category
       * @description Undo: withdraws the owner's category, and the rule that choosing it created.
       */
      restore_automatic_category?: boolean | null;
      /** Transaction Ids */
      transaction_ids: string[];
    };
    /**
     * BurnMonth
     * @description `net_burn` is `spend` - `income` - `one_time_outflow`.
     */
    BurnMonth: {
      /** Month */
      month: string;
      spend: components['schemas']['Total'];
      income: components['schemas']['Total'];
      one_time_outflow: components['schemas']['Total'];
      net_burn: components['schemas']['Total'];
    };
    /**
     * BusinessType
     * @enum {string}
     */
    BusinessType: 'general' | 'hospitality' | 'freelance';
    /**
     * CashChart
     * @description `history` ends today and the projections start today. `what_if` is empty without a plan.
     */
    CashChart: {
      /** History */
      history: components['schemas']['ChartPoint'][];
      /** Projection */
      projection: components['schemas']['ChartPoint'][];
      /** What If */
      what_if: components['schemas']['ChartPoint'][];
    };
    /** CashProjection */
    CashProjection: {
      /**
       * Points
       * @description End-of-day cash, today and 91 more days.
       */
      points: components['schemas']['ForecastPoint'][];
      lowest_point: components['schemas']['ForecastPoint'];
      first_negative_point: components['schemas']['ForecastPoint'] | null;
      /**
       * Has Low Cash Warning
       * @description Cash goes below zero within 30 days.
       */
      has_low_cash_warning: boolean;
      /** @description The largest bill of the next 14 days, with the balance at the end of its day. */
      largest_bill: components['schemas']['UpcomingItem'] | null;
      /** Upcoming Items */
      upcoming_items: components['schemas']['UpcomingItem'][];
      /**
       * Weekly Everyday Flow
       * @description Mean weekly flow outside upcoming_items.
       */
      weekly_everyday_flow: string;
    };
    /**
     * CategoryComparison
     * @description A null `category` holds the uncategorized transactions.
     */
    CategoryComparison: {
      category: components['schemas']['ReportCategory'] | null;
      comparison: components['schemas']['Comparison'];
    };
    /** CategoryCostRatio */
    CategoryCostRatio: {
      category: components['schemas']['ReportCategory'];
      ratio: components['schemas']['CostRatio'];
    };
    /** CategoryCreation */
    CategoryCreation: {
      /** Name */
      name: string;
      kind: components['schemas']['CategoryKind'];
    };
    /**
     * CategoryKind
     * @enum {string}
     */
    CategoryKind: 'expense' | 'income';
    /** CategoryList */
    CategoryList: {
      /** Items */
      items: components['schemas']['CategoryResponse'][];
    };
    /** CategoryMerge */
    CategoryMerge: {
      /**
       * Target Id
       * Format: uuid
       */
      target_id: string;
    };
    /** CategoryResponse */
    CategoryResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Key
       * @description The system key, which the app translates.
       */
      key: string | null;
      /**
       * Name
       * @description The owner's name for it, which takes precedence.
       */
      name: string | null;
      kind: components['schemas']['CategoryKind'];
      taxonomy: components['schemas']['Taxonomy'];
      /** Group */
      group: string | null;
      /** Archived */
      archived: boolean;
    };
    /**
     * CategorySpend
     * @description A null `category` holds the uncategorized transactions.
     */
    CategorySpend: {
      category: components['schemas']['ReportCategory'] | null;
      spend: components['schemas']['Total'];
    };
    /**
     * CategoryUpdate
     * @description An absent or null field keeps its value.
     */
    CategoryUpdate: {
      /** Name */
      name?: string | null;
      /** Archived */
      archived?: boolean | null;
    };
    /** CategoryUsage */
    CategoryUsage: {
      /**
       * Transaction Counts
       * @description Unused categories are absent.
       */
      transaction_counts: {
        [key: string]: number;
      };
    };
    /** ChartPoint */
    ChartPoint: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Cash */
      cash: string;
    };
    /** CodeRequest */
    CodeRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** @default en */
      language?: components['schemas']['Language'];
    };
    /**
     * Comparison
     * @description `percent_change` is null when the first amount is 0.
     */
    Comparison: {
      first: components['schemas']['Total'];
      second: components['schemas']['Total'];
      /** Difference */
      difference: string;
      /** Percent Change */
      percent_change: string | null;
    };
    /** ConnectionCreate */
    ConnectionCreate: {
      /** State */
      state: string;
      /** Code */
      code: string;
    };
    /**
     * ConnectionResponse
     * @description A new link to an already connected login is merged by its first sync, which removes `id`.
     */
    ConnectionResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['ConnectionStatus'];
    };
    /**
     * ConnectionStatus
     * @enum {string}
     */
    ConnectionStatus:
      'linking' | 'active' | 'syncing' | 'needs_reauth' | 'error' | 'removed';
    /** ConnectionSummary */
    ConnectionSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Institution Id */
      institution_id: string;
      /** Institution Name */
      institution_name: string;
      status: components['schemas']['ConnectionStatus'];
      /** Last Synced At */
      last_synced_at: string | null;
      /** Transaction Count */
      transaction_count: number;
      /** Accounts */
      accounts: components['schemas']['AccountSummary'][];
    };
    /**
     * CostRatio
     * @description Percentages of sales income, null in a month without sales. `change` is in points.
     */
    CostRatio: {
      /** First Percent */
      first_percent: string | null;
      /** Second Percent */
      second_percent: string | null;
      /** Change */
      change: string | null;
    };
    /**
     * CreditCard
     * @description Amounts are in the card's `currency`. A negative `current_balance` is a credit.
     */
    CreditCard: {
      /**
       * Account Id
       * Format: uuid
       */
      account_id: string;
      /** Name */
      name: string;
      /** Mask */
      mask: string | null;
      /** Currency */
      currency: string;
      /** Current Balance */
      current_balance: string;
      /** Credit Limit */
      credit_limit: string | null;
      /** Utilization Percent */
      utilization_percent: string | null;
      /** Payment Due Date */
      payment_due_date: string | null;
      /**
       * Cycle Start Date
       * Format: date
       */
      cycle_start_date: string;
      cycle_basis: components['schemas']['CycleBasis'];
      /** Cycle Spend */
      cycle_spend: string;
      /** Pending Spend */
      pending_spend: string;
    };
    /** CreditCardsReport */
    CreditCardsReport: {
      /** Base Currency */
      base_currency: string;
      /** Omitted Currencies */
      omitted_currencies: string[];
      total_owed: components['schemas']['Total'];
      /** Cards */
      cards: components['schemas']['CreditCard'][];
    };
    /** Currency */
    Currency: {
      /** Code */
      code: string;
      /** Digits */
      digits: number;
    };
    /** CurrencyList */
    CurrencyList: {
      /** Currencies */
      currencies: components['schemas']['Currency'][];
    };
    /**
     * CycleBasis
     * @enum {string}
     */
    CycleBasis: 'statement' | 'calendar_month';
    /** EditResult */
    EditResult: {
      /** Created Rules */
      created_rules: components['schemas']['RuleResponse'][];
      transaction: components['schemas']['TransactionResponse'];
    };
    /**
     * ErrorCode
     * @enum {string}
     */
    ErrorCode:
      | 'invalid_request'
      | 'request_too_large'
      | 'not_found'
      | 'unauthenticated'
      | 'onboarding_required'
      | 'service_unavailable'
      | 'internal_error'
      | 'code_invalid'
      | 'code_expired'
      | 'too_many_attempts'
      | 'too_many_requests'
      | 'mail_unavailable'
      | 'currency_unsupported'
      | 'link_session_expired'
      | 'link_rejected'
      | 'bank_unavailable'
      | 'account_not_imported'
      | 'account_merge_invalid'
      | 'account_transactions_differ'
      | 'category_not_found'
      | 'category_in_use'
      | 'category_name_taken'
      | 'category_limit_reached'
      | 'category_merge_invalid'
      | 'planned_item_limit_reached'
      | 'statement_too_large'
      | 'statement_too_many_rows'
      | 'statement_empty'
      | 'statement_is_pdf'
      | 'statement_is_spreadsheet'
      | 'statement_is_image'
      | 'statement_is_archive'
      | 'statement_not_recognized'
      | 'statement_damaged'
      | 'statement_wrong_encoding'
      | 'statement_no_transactions'
      | 'statement_no_direction'
      | 'statement_currency_mismatch'
      | 'statement_type_mismatch'
      | 'statement_incomplete';
    /** ErrorResponse */
    ErrorResponse: {
      code: components['schemas']['ErrorCode'];
      /** Message */
      message: string;
    };
    /**
     * EventKind
     * @enum {string}
     */
    EventKind: 'recurring' | 'card_payment' | 'pending';
    /**
     * Flow
     * @enum {string}
     */
    Flow: 'spend' | 'income';
    /** FlowComparison */
    FlowComparison: {
      total: components['schemas']['Comparison'];
      /** Categories */
      categories: components['schemas']['CategoryComparison'][];
    };
    /** ForecastPoint */
    ForecastPoint: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Balance */
      balance: string;
    };
    /** ForecastReport */
    ForecastReport: {
      /** Base Currency */
      base_currency: string;
      /** Omitted Currencies */
      omitted_currencies: string[];
      status: components['schemas']['ForecastStatus'];
      /** @description Null unless status is ready. */
      projection: components['schemas']['CashProjection'] | null;
      /**
       * Cash
       * @description The reported balances of checking and savings.
       */
      cash: string;
      /** Is Approximate */
      is_approximate: boolean;
      /** Outdated Sources */
      outdated_sources: components['schemas']['OutdatedSource'][];
      /** Recurring Item Count */
      recurring_item_count: number;
      /** Dismissed Item Count */
      dismissed_item_count: number;
      /** Min History Weeks */
      min_history_weeks: number;
    };
    /**
     * ForecastStatus
     * @enum {string}
     */
    ForecastStatus:
      'ready' | 'no_accounts' | 'not_enough_history' | 'out_of_date';
    /**
     * Frequency
     * @enum {string}
     */
    Frequency:
      | 'weekly'
      | 'biweekly'
      | 'semimonthly'
      | 'monthly'
      | 'quarterly'
      | 'semiannual'
      | 'annual';
    /** HealthResponse */
    HealthResponse: {
      /** Redis Available */
      redis_available: boolean;
    };
    /** HomeReport */
    HomeReport: {
      /** Base Currency */
      base_currency: string;
      /** Omitted Currencies */
      omitted_currencies: string[];
      cash: components['schemas']['Total'];
      /** Cash Account Count */
      cash_account_count: number;
      cards_owed: components['schemas']['Total'];
      /** Card Count */
      card_count: number;
      /** Month */
      month: string;
      spend: components['schemas']['Total'];
      income: components['schemas']['Total'];
      pending_spend: components['schemas']['Total'];
      pending_income: components['schemas']['Total'];
      /** Top Categories */
      top_categories: components['schemas']['CategorySpend'][];
      runway: components['schemas']['RunwayEstimate'];
      /** Is Runway Approximate */
      is_runway_approximate: boolean;
      chart: components['schemas']['CashChart'] | null;
      /** Unreviewed Count */
      unreviewed_count: number;
      /** Last Synced At */
      last_synced_at: string | null;
      /** Data End Date */
      data_end_date: string | null;
      /** Outdated Sources */
      outdated_sources: components['schemas']['OutdatedSource'][];
    };
    /** ImportResult */
    ImportResult: {
      /**
       * Account Id
       * Format: uuid
       */
      account_id: string;
      /** Account Name */
      account_name: string;
      /** Imported Count */
      imported_count: number;
      /** Duplicate Count */
      duplicate_count: number;
      /**
       * Data End Date
       * Format: date
       */
      data_end_date: string;
    };
    /** Institution */
    Institution: {
      /** Id */
      id: string;
      /** Name */
      name: string;
    };
    /** InstitutionList */
    InstitutionList: {
      /** Institutions */
      institutions: components['schemas']['Institution'][];
    };
    /**
     * Language
     * @enum {string}
     */
    Language: 'en' | 'zh-Hant' | 'zh-Hans';
    /** LinkSessionCreate */
    LinkSessionCreate: {
      /** Institution Id */
      institution_id: string;
      /**
       * Connection Id
       * @description The connection to repair.
       */
      connection_id?: string | null;
    };
    /** LinkSessionResponse */
    LinkSessionResponse: {
      /** Authorization Url */
      authorization_url: string;
      /**
       * Redirect Uri
       * @description Where the bank redirects with `state` and `code`.
       */
      redirect_uri: string;
    };
    /**
     * MonthStatus
     * @enum {string}
     */
    MonthStatus: 'complete' | 'in_progress' | 'partial';
    /** MonthSummary */
    MonthSummary: {
      /** Month */
      month: string;
      status: components['schemas']['MonthStatus'];
      spend: components['schemas']['Total'];
      income: components['schemas']['Total'];
    };
    /** OutdatedSource */
    OutdatedSource: {
      /** Name */
      name: string;
      /**
       * Data End Date
       * Format: date
       */
      data_end_date: string;
      /** Is Imported */
      is_imported: boolean;
    };
    /** PlannedItemCreation */
    PlannedItemCreation: {
      /** Label */
      label: string;
      /** Month */
      month: string;
      /** Amount */
      amount: number | string;
      /**
       * Client Id
       * @description Repeating it updates the item that it created.
       */
      client_id?: string | null;
    };
    /**
     * PlannedItemInput
     * @description `amount` is in the base currency for a new item, and in the item's currency afterwards.
     */
    PlannedItemInput: {
      /** Label */
      label: string;
      /** Month */
      month: string;
      /** Amount */
      amount: number | string;
    };
    /** PlannedItemList */
    PlannedItemList: {
      /** Items */
      items: components['schemas']['PlannedItemResponse'][];
    };
    /** PlannedItemResponse */
    PlannedItemResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Label */
      label: string;
      /** Month */
      month: string;
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
    };
    /** PreviewRow */
    PreviewRow: {
      /** Line Number */
      line_number: number;
      /**
       * Posted Date
       * Format: date
       */
      posted_date: string;
      /** Amount */
      amount: string;
      /** Description */
      description: string;
    };
    /** PreviewSkippedLine */
    PreviewSkippedLine: {
      /** Line Number */
      line_number: number;
      reason: components['schemas']['SkipReason'];
      /** Text */
      text: string;
    };
    /**
     * PreviewWarning
     * @enum {string}
     */
    PreviewWarning:
      | 'unreadable_lines'
      | 'other_account_number'
      | 'other_currency'
      | 'balance_mismatch'
      | 'missing_month'
      | 'future_dates'
      | 'different_transactions';
    /** PrimeCostPoint */
    PrimeCostPoint: {
      /** Month */
      month: string;
      /** Percent */
      percent: string | null;
    };
    /** ProfileCreation */
    ProfileCreation: {
      /** Business Name */
      business_name: string;
      business_type: components['schemas']['BusinessType'];
      /**
       * Base Currency
       * @default USD
       */
      base_currency?: string;
      /** @default en */
      language?: components['schemas']['Language'];
      /**
       * Time Zone
       * @default UTC
       */
      time_zone?: string;
      /**
       * Lock Enabled
       * @default false
       */
      lock_enabled?: boolean;
    };
    /** ProfileResponse */
    ProfileResponse: {
      /** Email */
      email: string;
      /** Business Name */
      business_name: string;
      business_type: components['schemas']['BusinessType'];
      /** Base Currency */
      base_currency: string;
      language: components['schemas']['Language'];
      /** Time Zone */
      time_zone: string;
      /** Lock Enabled */
      lock_enabled: boolean;
      /**
       * Burn Window Months
       * @enum {integer}
       */
      burn_window_months: 3 | 6;
    };
    /**
     * ProfileUpdate
     * @description An absent or null field keeps its value.
     */
    ProfileUpdate: {
      /** Business Name */
      business_name?: string | null;
      business_type?: components['schemas']['BusinessType'] | null;
      /** Base Currency */
      base_currency?: string | null;
      language?: components['schemas']['Language'] | null;
      /** Time Zone */
      time_zone?: string | null;
      /** Lock Enabled */
      lock_enabled?: boolean | null;
      /** Burn Window Months */
      burn_window_months?: (3 | 6) | null;
    };
    /** QuestionChoice */
    QuestionChoice: {
      /** Value */
      value: string;
      /** Example Date */
      example_date: string | null;
      /** Example Amount */
      example_amount: string | null;
      /** Column Label */
      column_label: string | null;
      /** Column Samples */
      column_samples: string[];
    };
    /**
     * QuestionKind
     * @enum {string}
     */
    QuestionKind:
      | 'date_order'
      | 'day_month_order'
      | 'year'
      | 'decimal_mark'
      | 'amount_column'
      | 'sign'
      | 'marker_direction'
      | 'row_direction';
    /**
     * QuestionStep
     * @description Add one of `choices` to `answers`.
     */
    QuestionStep: {
      /**
       * Step
       * @default question
       * @constant
       */
      step: 'question';
      /** Key */
      key: string;
      kind: components['schemas']['QuestionKind'];
      /** Choices */
      choices: components['schemas']['QuestionChoice'][];
      /** Subject */
      subject: string | null;
      /** Line Number */
      line_number: number | null;
      /** Description */
      description: string | null;
    };
    /** RecurringItemResponse */
    RecurringItemResponse: {
      /** Key */
      key: string;
      /** Name */
      name: string;
      /** Account Name */
      account_name: string;
      /** Is On Card */
      is_on_card: boolean;
      frequency: components['schemas']['Frequency'];
      /**
       * Amount
       * @description The expected amount, negative for a bill.
       */
      amount: string;
      /** Is Amount Fixed */
      is_amount_fixed: boolean;
      /**
       * Previous Amount
       * @description The amount before a recent price rise.
       */
      previous_amount: string | null;
      /**
       * Last Date
       * Format: date
       */
      last_date: string;
      /**
       * Next Date
       * Format: date
       */
      next_date: string;
      /** Is Overdue */
      is_overdue: boolean;
      /** Is Dismissed */
      is_dismissed: boolean;
    };
    /** RecurringItemsReport */
    RecurringItemsReport: {
      /** Base Currency */
      base_currency: string;
      /** Omitted Currencies */
      omitted_currencies: string[];
      /**
       * Items
       * @description Ordered by next_date.
       */
      items: components['schemas']['RecurringItemResponse'][];
      /**
       * Monthly Bills
       * @description Positive monthly equivalent, without dismissals.
       */
      monthly_bills: string;
      /** Monthly Income */
      monthly_income: string;
      /** Is Approximate */
      is_approximate: boolean;
    };
    /** ReportCategory */
    ReportCategory: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Key */
      key: string | null;
      /** Name */
      name: string | null;
    };
    /** RestaurantCosts */
    RestaurantCosts: {
      /** Categories */
      categories: components['schemas']['CategoryCostRatio'][];
      prime_cost: components['schemas']['CostRatio'];
      /** Prime Cost Trend */
      prime_cost_trend: components['schemas']['PrimeCostPoint'][];
    };
    /** ReviewQueue */
    ReviewQueue: {
      /** Unreviewed Count */
      unreviewed_count: number;
      /**
       * Items
       * @description The newest rows of the queue.
       */
      items: components['schemas']['TransactionResponse'][];
      /**
       * Confident Ids
       * @description Up to 1000 rows whose confident suggestion is their category.
       */
      confident_ids: string[];
    };
    /**
     * ReviewState
     * @enum {string}
     */
    ReviewState: 'unreviewed' | 'reviewed';
    /** RuleList */
    RuleList: {
      /** Items */
      items: components['schemas']['RuleResponse'][];
    };
    /** RuleResponse */
    RuleResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Merchant Name */
      merchant_name: string;
      /**
       * Category Id
       * Format: uuid
       */
      category_id: string;
    };
    /** RuleUpdate */
    RuleUpdate: {
      /**
       * Category Id
       * Format: uuid
       */
      category_id: string;
    };
    /**
     * RunwayEstimate
     * @description `months` is set when `status` is burning, and `zero_date` too unless it is a century away.
     */
    RunwayEstimate: {
      status: components['schemas']['RunwayStatus'];
      /** Months */
      months: string | null;
      /** Zero Date */
      zero_date: string | null;
    };
    /** RunwayReport */
    RunwayReport: {
      /** Base Currency */
      base_currency: string;
      /** Omitted Currencies */
      omitted_currencies: string[];
      /**
       * Today
       * Format: date
       */
      today: string;
      runway: components['schemas']['RunwayEstimate'];
      cash: components['schemas']['Total'];
      cards_owed: components['schemas']['Total'];
      runway_after_cards: components['schemas']['RunwayEstimate'] | null;
      burn: components['schemas']['Total'] | null;
      /** Burn Window Months */
      burn_window_months: number;
      /** Burn Months */
      burn_months: components['schemas']['BurnMonth'][];
      chart: components['schemas']['CashChart'] | null;
      /** Planned Items */
      planned_items: components['schemas']['PlannedItemResponse'][];
      what_if: components['schemas']['WhatIf'] | null;
      /** Unusual Transactions */
      unusual_transactions: components['schemas']['UnusualTransaction'][];
      /** Outdated Sources */
      outdated_sources: components['schemas']['OutdatedSource'][];
    };
    /**
     * RunwayStatus
     * @enum {string}
     */
    RunwayStatus:
      'no_accounts' | 'not_enough_history' | 'cash_flow_positive' | 'burning';
    /** SessionResponse */
    SessionResponse: {
      /** Token */
      token: string;
      /**
       * User Id
       * Format: uuid
       */
      user_id: string;
      /** Email */
      email: string;
      /** @description Null until onboarding is finished. */
      profile: components['schemas']['ProfileResponse'] | null;
    };
    /**
     * SkipReason
     * @enum {string}
     */
    SkipReason:
      | 'summary'
      | 'pending'
      | 'cancelled'
      | 'no_date'
      | 'invalid_date'
      | 'no_amount'
      | 'invalid_amount'
      | 'no_direction'
      | 'misaligned'
      | 'other_table'
      | 'not_a_transaction';
    /**
     * StatementEncoding
     * @description The encodings that the owner can name. Each value is a Python codec name.
     * @enum {string}
     */
    StatementEncoding:
      | 'utf_8'
      | 'utf_16'
      | 'cp950'
      | 'big5hkscs'
      | 'gb18030'
      | 'cp1252'
      | 'cp1250'
      | 'cp1251'
      | 'cp932'
      | 'cp949';
    /** StatementImport */
    StatementImport: {
      /**
       * File
       * Format: binary
       */
      file: string;
      /**
       * Account Id
       * @description An imported or connected account.
       */
      account_id?: string | null;
      /** @description The type of a new account. A type in the file overrides it. */
      account_type?: components['schemas']['AccountType'] | null;
      encoding?: components['schemas']['StatementEncoding'] | null;
      /**
       * Answers
       * @description Each is `<question key>=<choice value>`.
       */
      answers?: string[];
      /**
       * Ignore Remembered Answers
       * @default false
       */
      ignore_remembered_answers?: boolean;
      /** Statement Index */
      statement_index?: number | null;
      /**
       * Reverse Signs
       * @default false
       */
      reverse_signs?: boolean;
      /**
       * New Account Id
       * @description Chosen by the client, so that a retry creates no second account.
       */
      new_account_id?: string | null;
      /** Account Name */
      account_name?: string | null;
      /** Currency */
      currency?: string | null;
      /**
       * Balance
       * @description Replaces the preview's balance. For a card, positive means owed.
       */
      balance?: number | string | null;
    };
    /** StatementOverview */
    StatementOverview: {
      /** Index */
      index: number;
      /** Account Label */
      account_label: string | null;
      account_type: components['schemas']['AccountType'] | null;
      /** Currency */
      currency: string | null;
      /** Row Count */
      row_count: number;
    };
    /**
     * StatementStep
     * @description The file holds several accounts or currencies; send `statement_index` next.
     */
    StatementStep: {
      /**
       * Step
       * @default statement
       * @constant
       */
      step: 'statement';
      /** Statements */
      statements: components['schemas']['StatementOverview'][];
    };
    /**
     * StatementUpload
     * @description A file and the owner's choices so far. The server keeps nothing between requests.
     */
    StatementUpload: {
      /**
       * File
       * Format: binary
       */
      file: string;
      /**
       * Account Id
       * @description An imported or connected account.
       */
      account_id?: string | null;
      /** @description The type of a new account. A type in the file overrides it. */
      account_type?: components['schemas']['AccountType'] | null;
      encoding?: components['schemas']['StatementEncoding'] | null;
      /**
       * Answers
       * @description Each is `<question key>=<choice value>`.
       */
      answers?: string[];
      /**
       * Ignore Remembered Answers
       * @default false
       */
      ignore_remembered_answers?: boolean;
      /** Statement Index */
      statement_index?: number | null;
      /**
       * Reverse Signs
       * @default false
       */
      reverse_signs?: boolean;
    };
    /**
     * SuggestionReason
     * @description The evidence behind a suggestion. The app translates each value.
     * @enum {string}
     */
    SuggestionReason:
      | 'rule'
      | 'owner_history'
      | 'known_merchant'
      | 'merchant_code'
      | 'trade_word'
      | 'direction';
    /**
     * SummaryStep
     * @description What an import with the same fields would store.
     */
    SummaryStep: {
      /**
       * Step
       * @default summary
       * @constant
       */
      step: 'summary';
      statement: components['schemas']['StatementOverview'];
      /** Statement Count */
      statement_count: number;
      account_type: components['schemas']['AccountType'];
      /**
       * Currency
       * @description A suggestion unless the account or the file states it.
       */
      currency: string;
      /** Start Date */
      start_date: string | null;
      /** End Date */
      end_date: string | null;
      /** Money In */
      money_in: string;
      /**
       * Money Out
       * @description Zero or negative.
       */
      money_out: string;
      /** New Count */
      new_count: number;
      /**
       * New Rows
       * @description The first few.
       */
      new_rows: components['schemas']['PreviewRow'][];
      /** Duplicate Count */
      duplicate_count: number;
      /**
       * Duplicate Rows
       * @description The first few.
       */
      duplicate_rows: components['schemas']['PreviewRow'][];
      /** Skipped Count */
      skipped_count: number;
      /**
       * Skipped Lines
       * @description The first few.
       */
      skipped_lines: components['schemas']['PreviewSkippedLine'][];
      /**
       * Balance
       * @description After the import; null if the owner must give it.
       */
      balance: string | null;
      /**
       * Balance Date
       * Format: date
       */
      balance_date: string;
      balance_source: components['schemas']['BalanceSource'];
      /** Warnings */
      warnings: components['schemas']['PreviewWarning'][];
      /**
       * Overlapping Account Name
       * @description Another account that already holds most of these rows.
       */
      overlapping_account_name: string | null;
      /**
       * Connected Account Name
       * @description The connected account, chosen or recognized, that receives the rows. Its balance stays the bank's, and a chosen imported account is merged into it.
       */
      connected_account_name: string | null;
      /** Uses Answers */
      uses_answers: boolean;
    };
    /**
     * Taxonomy
     * @enum {string}
     */
    Taxonomy: 'general' | 'restaurant' | 'custom';
    /** Total */
    Total: {
      /** Amount */
      amount: string;
      /** Is Approximate */
      is_approximate: boolean;
    };
    /**
     * TransactionEdit
     * @description Only the fields that are present change. Per field, the latest `updated_at` wins.
     */
    TransactionEdit: {
      /**
       * Client Id
       * Format: uuid
       * @description Sending the same id again changes nothing.
       */
      client_id: string;
      /**
       * Updated At
       * Format: date-time
       */
      updated_at: string;
      /** Category Id */
      category_id?: string | null;
      /** Note */
      note?: string | null;
      review_state?: components['schemas']['ReviewState'] | null;
      /** Is Transfer */
      is_transfer?: boolean | null;
      /** Is One Time */
      is_one_time?: boolean | null;
      /**
       * Restore Automatic Category
       * @description Undo: withdraws the owner's category, and the rule that choosing it created.
       */
      restore_automatic_category?: boolean | null;
    };
    /** TransactionPage */
    TransactionPage: {
      /** Items */
      items: components['schemas']['TransactionResponse'][];
      /** Next Cursor */
      next_cursor: string | null;
    };
    /** TransactionResponse */
    TransactionResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Account Id
       * Format: uuid
       */
      account_id: string;
      /** Account Name */
      account_name: string;
      /** Account Mask */
      account_mask: string | null;
      /** Currency */
      currency: string;
      /**
       * Posted Date
       * Format: date
       */
      posted_date: string;
      /** Amount */
      amount: string;
      /** Description */
      description: string;
      /** Merchant Name */
      merchant_name: string;
      /** Pending */
      pending: boolean;
      /** Category Id */
      category_id: string | null;
      /** Suggested Category Id */
      suggested_category_id: string | null;
      /** Suggestion Confidence */
      suggestion_confidence: number | null;
      suggestion_reason: components['schemas']['SuggestionReason'] | null;
      review_state: components['schemas']['ReviewState'];
      /** Is Transfer */
      is_transfer: boolean;
      /**
       * Transfer Account Name
       * @description The account of the paired row.
       */
      transfer_account_name: string | null;
      /** Transfer Account Mask */
      transfer_account_mask: string | null;
      /** Is One Time */
      is_one_time: boolean;
      /** Note */
      note: string | null;
      /**
       * Updated At
       * Format: date-time
       */
      updated_at: string;
    };
    /** UnusualTransaction */
    UnusualTransaction: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Posted Date
       * Format: date
       */
      posted_date: string;
      /** Merchant Name */
      merchant_name: string;
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
      runway_without: components['schemas']['RunwayEstimate'];
    };
    /** UpcomingItem */
    UpcomingItem: {
      /**
       * Expected Date
       * Format: date
       */
      expected_date: string;
      kind: components['schemas']['EventKind'];
      /** Name */
      name: string;
      /** Amount */
      amount: string;
      /** Is Overdue */
      is_overdue: boolean;
      /** Balance After */
      balance_after: string;
    };
    /** VerificationRequest */
    VerificationRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Code */
      code: string;
    };
    /**
     * WhatIf
     * @description `shortfall_month` is set only when the business is cash-flow positive.
     */
    WhatIf: {
      runway: components['schemas']['RunwayEstimate'];
      /** Shortfall Month */
      shortfall_month: string | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verify_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerificationRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProfileResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  save_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileCreation'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProfileResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProfileResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_institutions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InstitutionList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_link_session: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LinkSessionCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LinkSessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_connection: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConnectionCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  refresh_connections: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  refresh_connection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_connection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_accounts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_imported_account: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  merge_account: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountMerge'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  dismiss_merge_notice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  preview_statement: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['StatementUpload'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json':
            | components['schemas']['AccountStep']
            | components['schemas']['QuestionStep']
            | components['schemas']['StatementStep']
            | components['schemas']['SummaryStep'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  import_statement: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['StatementImport'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  export_transactions: {
    parameters: {
      query?: {
        month?: string | null;
        start_date?: string | null;
        account?: string | null;
        /** @description Transfers are left out. */
        category?: string | null;
        /** @description Transfers are left out. */
        uncategorized?: boolean;
        /** @description `unreviewed` is the Review queue, which has no transfers. */
        review?: components['schemas']['ReviewState'] | null;
        /** @description Transfers are left out, and pending rows unless `pending` is set. */
        flow?: components['schemas']['Flow'] | null;
        pending?: boolean | null;
        one_time?: boolean | null;
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_transactions: {
    parameters: {
      query?: {
        month?: string | null;
        start_date?: string | null;
        account?: string | null;
        /** @description Transfers are left out. */
        category?: string | null;
        /** @description Transfers are left out. */
        uncategorized?: boolean;
        /** @description `unreviewed` is the Review queue, which has no transfers. */
        review?: components['schemas']['ReviewState'] | null;
        /** @description Transfers are left out, and pending rows unless `pending` is set. */
        flow?: components['schemas']['Flow'] | null;
        pending?: boolean | null;
        one_time?: boolean | null;
        search?: string;
        /** @description A page's `next_cursor`. */
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TransactionPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_review_queue: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReviewQueue'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  edit_transactions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BulkTransactionEdit'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BulkEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_transaction: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        transaction_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TransactionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  edit_transaction: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        transaction_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransactionEdit'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_categories: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategoryList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_category: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CategoryCreation'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategoryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_category_usage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategoryUsage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_category: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        category_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_category: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        category_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CategoryUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategoryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  merge_category: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        category_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CategoryMerge'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CategoryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_rules: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RuleList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_rule: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        rule_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_rule: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        rule_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RuleUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RuleResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_currencies: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrencyList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_home: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HomeReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_runway: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RunwayReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_analysis: {
    parameters: {
      query?: {
        first_month?: string | null;
        second_month?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AnalysisReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_credit_cards: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreditCardsReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_planned_items: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlannedItemList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_planned_item: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlannedItemCreation'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlannedItemResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_planned_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlannedItemInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlannedItemResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_planned_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_forecast: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ForecastReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_recurring_items: {
    parameters: {
      query?: {
        /** @description Also list and total the semiannual and annual items. */
        include_long_intervals?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RecurringItemsReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  dismiss_recurring_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  restore_recurring_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
